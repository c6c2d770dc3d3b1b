import { updateCompanySettings } from './companySettings';
import { getEmployeeDetails, updateEmployee } from './employeeDetails';
import { deleteInsuranceProgram, saveInsuranceProgram } from './insurancePrograms';
import { reviewAccounts } from './reviewAccounts';
import { setDeactivated } from './setDeactivated';
import { setRole } from './setRole';

export { assertNotLastAdmin } from './lastAdmin';

export const adminCallables = {
  reviewAccounts,
  getEmployeeDetails,
  updateEmployee,
  setRole,
  setDeactivated,
  updateCompanySettings,
  saveInsuranceProgram,
  deleteInsuranceProgram,
};

import { AdministrationScreen } from './screens/AdministrationScreen';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { CompanySettingsScreen } from './screens/CompanySettingsScreen';
import { EditEmployeeScreen } from './screens/EditEmployeeScreen';
import { EmployeeScreen } from './screens/EmployeeScreen';
import { EmployeesScreen } from './screens/EmployeesScreen';
import { InsuranceProgramFormScreen } from './screens/InsuranceProgramFormScreen';
import { InsuranceProgramsScreen } from './screens/InsuranceProgramsScreen';
import { PendingAccountsScreen } from './screens/PendingAccountsScreen';

export { AdministrationRow } from './components/AdministrationRow';

export const adminScreens = {
  Administration: AdministrationScreen,
  PendingAccounts: PendingAccountsScreen,
  Employees: EmployeesScreen,
  Employee: EmployeeScreen,
  EditEmployee: EditEmployeeScreen,
  CompanySettings: CompanySettingsScreen,
  InsurancePrograms: InsuranceProgramsScreen,
  InsuranceProgramForm: InsuranceProgramFormScreen,
  AuditLog: AuditLogScreen,
};

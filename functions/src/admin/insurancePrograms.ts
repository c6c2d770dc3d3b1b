import { PROGRAMS_MAX_COUNT, programTargetSchema, saveInsuranceProgramSchema } from '@domain/admin';
import { type Company, companySchema } from '@domain/company';
import { parseDocument } from '@domain/documents';

import { addAuditEvent } from './auditLog';
import { type CallerContext, defineCallable } from '../shared/callable';
import { getCompanyRef } from '../shared/company';
import { createError } from '../shared/errors';

type Programs = Company['insurancePrograms'];

function updatePrograms(context: CallerContext, getNewPrograms: (programs: Programs) => Programs) {
  return context.db.runTransaction(async (transaction) => {
    const companyRef = getCompanyRef(context.db);
    const company = parseDocument(companySchema, await transaction.get(companyRef));
    const insurancePrograms = getNewPrograms(company.insurancePrograms);
    if (insurancePrograms.length > PROGRAMS_MAX_COUNT) {
      throw createError(
        'failed-precondition',
        'tooManyPrograms',
        `Too many programs: max=${PROGRAMS_MAX_COUNT}`,
      );
    }
    transaction.update(companyRef, { insurancePrograms });
    addAuditEvent(context, transaction, { action: 'updateInsurancePrograms' });
  });
}

export const saveInsuranceProgram = defineCallable(
  { role: 'admin', schema: saveInsuranceProgramSchema },
  (context, savedProgram) =>
    updatePrograms(context, (programs) => {
      const index = programs.findIndex((program) => program.id === savedProgram.id);
      return index === -1 ? [...programs, savedProgram] : programs.with(index, savedProgram);
    }),
);

export const deleteInsuranceProgram = defineCallable(
  { role: 'admin', schema: programTargetSchema },
  (context, { id }) =>
    updatePrograms(context, (programs) => programs.filter((program) => program.id !== id)),
);

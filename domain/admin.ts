import { z } from 'zod';

import { getEmailDomain } from './company';
import { employeeDetailsSchema, roleSchema } from './employees';
import { withReason } from './errors';
import { createLineSchema, createRequiredTextSchema, idSchema } from './fields';

export type AdminErrorReason =
  'lastAdmin' | 'domainInvalid' | 'timeZoneInvalid' | 'tooManyPrograms';

export const REVIEW_MAX_ACCOUNTS = 100;
export const COMPANY_NAME_MAX_LENGTH = 100;
export const PROGRAM_NAME_MAX_LENGTH = 60;
export const PROGRAM_DESCRIPTION_MAX_LENGTH = 300;
export const PROGRAMS_MAX_COUNT = 20;
const DOMAINS_TEXT_MAX_LENGTH = 2000;
const TIME_ZONE_MAX_LENGTH = 64;

export const reviewAccountsSchema = z.object({
  employeeIds: z.array(idSchema).min(1).max(REVIEW_MAX_ACCOUNTS),
  decision: z.enum(['approve', 'decline']),
});
export type ReviewAccountsInput = z.infer<typeof reviewAccountsSchema>;

export const employeeTargetSchema = z.object({ employeeId: idSchema });
export type EmployeeTarget = z.infer<typeof employeeTargetSchema>;

export const updateEmployeeSchema = employeeTargetSchema.extend(employeeDetailsSchema.shape);
export type UpdateEmployeeInput = z.infer<typeof updateEmployeeSchema>;

export const grantableRoleSchema = roleSchema.exclude(['employee']);

export const setRoleSchema = employeeTargetSchema.extend({
  role: grantableRoleSchema,
  isGranted: z.boolean(),
});
export type SetRoleInput = z.infer<typeof setRoleSchema>;

export const setDeactivatedSchema = employeeTargetSchema.extend({ deactivated: z.boolean() });
export type SetDeactivatedInput = z.infer<typeof setDeactivatedSchema>;

function findCanonicalTimeZone(text: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: text.replaceAll(' ', '_') }).resolvedOptions()
      .timeZone;
  } catch {
    return undefined;
  }
}

/** Splits a typed list and keeps the domain of "@example.com" and of a whole address. */
export function splitDomains(text: string): string[] {
  const items = text.toLowerCase().match(/[^\s,;]+/g) ?? [];
  return [...new Set(items.map(getEmailDomain))];
}

function isDomainList(text: string): boolean {
  const domains = splitDomains(text);
  return domains.length > 0 && domains.every((domain) => z.regexes.domain.test(domain));
}

export const companySettingsSchema = z.object({
  name: createLineSchema(COMPANY_NAME_MAX_LENGTH),
  timeZone: createLineSchema(TIME_ZONE_MAX_LENGTH)
    .transform(findCanonicalTimeZone)
    .pipe(z.string(withReason('timeZoneInvalid'))),
  /** Separated by commas, semicolons or whitespace. */
  domains: createRequiredTextSchema(DOMAINS_TEXT_MAX_LENGTH).refine(
    isDomainList,
    withReason('domainInvalid'),
  ),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

function createLocalizedLineSchema(maxLength: number) {
  return z.object({ ru: createLineSchema(maxLength), en: createLineSchema(maxLength) });
}

export const programTargetSchema = z.object({ id: z.string().regex(/^[\w-]{1,36}$/) });
export type ProgramTarget = z.infer<typeof programTargetSchema>;

export const saveInsuranceProgramSchema = programTargetSchema.extend({
  name: createLocalizedLineSchema(PROGRAM_NAME_MAX_LENGTH),
  description: createLocalizedLineSchema(PROGRAM_DESCRIPTION_MAX_LENGTH),
});
export type SaveInsuranceProgramInput = z.infer<typeof saveInsuranceProgramSchema>;

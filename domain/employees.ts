import { z } from 'zod';

import { birthDateSchema } from './birthDates';
import { createLineSchema } from './fields';
import { instantSchema } from './instants';

export const EMPLOYEE_FIELD_MAX_LENGTH = 100;

export const localeSchema = z.enum(['ru', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const roleSchema = z.enum(['employee', 'editor', 'hr', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** `employees/{id}`. */
export const employeeSchema = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string(),
  position: z.string(),
  department: z.string(),
  birthMonthDay: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  roles: z.array(roleSchema),
  approved: z.boolean(),
  declined: z.boolean(),
  deactivated: z.boolean(),
  /** The personal data is erased. A deleted employee is also `deactivated`. */
  deleted: z.boolean(),
  locale: localeSchema,
  /** Epoch seconds. A token whose `auth_time` is earlier has no access. */
  tokensValidAfter: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Employee = z.infer<typeof employeeSchema>;

/** The details that an employee enters at registration and an admin can correct. */
export const employeeDetailsSchema = z.object({
  fullName: createLineSchema(EMPLOYEE_FIELD_MAX_LENGTH),
  position: createLineSchema(EMPLOYEE_FIELD_MAX_LENGTH),
  department: createLineSchema(EMPLOYEE_FIELD_MAX_LENGTH),
  birthDate: birthDateSchema,
});
export type EmployeeDetails = z.infer<typeof employeeDetailsSchema>;

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}

import { z } from 'zod';

import { grantableRoleSchema } from './admin';
import { instantSchema } from './instants';

/** `auditEvents/{id}`. It holds ids only, so deleting an account leaves no personal data here. */
export const auditEventSchema = z.object({
  id: z.string(),
  action: z.enum([
    'approve',
    'decline',
    'updateEmployee',
    'grantRole',
    'revokeRole',
    'deactivate',
    'reactivate',
    'updateDomains',
    'updateCompany',
    'updateInsurancePrograms',
  ]),
  actorId: z.string(),
  employeeId: z.string().nullable(),
  role: grantableRoleSchema.nullable(),
  createdAt: instantSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

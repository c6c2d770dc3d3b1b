import { z } from 'zod';

import { idSchema } from './fields';

export type AdminErrorReason = 'lastAdmin';

export const REVIEW_MAX_ACCOUNTS = 100;

export const reviewAccountsSchema = z.object({
  employeeIds: z.array(idSchema).min(1).max(REVIEW_MAX_ACCOUNTS),
  decision: z.enum(['approve', 'decline']),
});
export type ReviewAccountsInput = z.infer<typeof reviewAccountsSchema>;

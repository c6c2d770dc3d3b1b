import { z } from 'zod';

import { instantSchema } from './instants';

export const rsvpSchema = z.enum(['going', 'maybe', 'not_going']);
export type Rsvp = z.infer<typeof rsvpSchema>;
export type RsvpCounts = Record<Rsvp, number>;

/** `posts/{id}/responses/{employeeId}`. */
export const postResponseSchema = z.object({
  id: z.string(),
  rsvp: rsvpSchema.optional(),
  acknowledged: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type PostResponse = z.infer<typeof postResponseSchema>;

import { z } from 'zod';

import { birthDateSchema } from './birthDates';
import { EMPLOYEE_FIELD_MAX_LENGTH, localeSchema } from './employees';
import { withReason } from './errors';
import { createLineSchema, createOptionalTextSchema, idSchema, newIdSchema } from './fields';
import { filePathSchema } from './files';
import { instantSchema } from './instants';

export type RequestErrorReason =
  | 'certificateCommentRequired'
  | 'programRequired'
  | 'programUnavailable'
  | 'requestAlreadySubmitted'
  | 'requestChanged'
  | 'rejectionCommentRequired'
  | 'documentRequired';

export const CERTIFICATE_MIN_COPIES = 1;
export const CERTIFICATE_MAX_COPIES = 5;
export const INSURANCE_MAX_RELATIVES = 10;
export const REQUEST_COMMENT_MAX_LENGTH = 1000;
export const REQUEST_MAX_SUBMITS_PER_DAY = 30;

export const requestStatusSchema = z.enum([
  'submitted',
  'in_progress',
  'ready',
  'rejected',
  'cancelled',
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const CERTIFICATE_KINDS = ['employment', 'income', 'other'] as const;
export const DELIVERY_METHODS = ['paper', 'scan'] as const;

export const certificateFormSchema = z
  .object({
    kind: z.enum(CERTIFICATE_KINDS),
    copyCount: z.int().min(CERTIFICATE_MIN_COPIES).max(CERTIFICATE_MAX_COPIES),
    delivery: z.enum(DELIVERY_METHODS),
    comment: createOptionalTextSchema(REQUEST_COMMENT_MAX_LENGTH),
  })
  .refine(({ kind, comment }) => kind !== 'other' || comment !== '', {
    ...withReason('certificateCommentRequired'),
    path: ['comment'],
  });

/** The employee is always insured; `relatives` are the other insured persons. */
export const insuranceFormSchema = z.object({
  programId: z.string().min(1, withReason('programRequired')),
  relatives: z
    .array(
      z.object({
        fullName: createLineSchema(EMPLOYEE_FIELD_MAX_LENGTH),
        birthDate: birthDateSchema,
      }),
    )
    .max(INSURANCE_MAX_RELATIVES),
});
export type InsuranceForm = z.infer<typeof insuranceFormSchema>;

export const submitRequestSchema = z.discriminatedUnion('type', [
  z.object({
    requestId: newIdSchema,
    type: z.literal('certificate'),
    payload: certificateFormSchema,
  }),
  z.object({ requestId: newIdSchema, type: z.literal('insurance'), payload: insuranceFormSchema }),
]);
export type SubmitRequestInput = z.infer<typeof submitRequestSchema>;

const requestFieldsSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  status: requestStatusSchema,
  /** The HR officer who last changed the status. */
  assigneeId: z.string().nullable(),
  hrComment: z.string().nullable(),
  documentUrl: z.string().nullable(),
  documentInfo: z.object({ name: z.string(), sizeBytes: z.number() }).nullable(),
  /** Grows by one with each change. */
  revision: z.number(),
  updatedById: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** `requests/{id}`. */
export const requestSchema = z.discriminatedUnion('type', [
  requestFieldsSchema.extend({ type: z.literal('certificate'), payload: certificateFormSchema }),
  requestFieldsSchema.extend({
    type: z.literal('insurance'),
    payload: z.object({
      programId: z.string(),
      /** Copied at submission, so it outlives a renamed or removed program. */
      programName: z.record(localeSchema, z.string()),
      relatives: z.array(z.object({ fullName: z.string(), birthDate: z.string() })),
    }),
  }),
]);
export type ServiceRequest = z.infer<typeof requestSchema>;
export type RequestType = ServiceRequest['type'];

/** `requests/{id}/events/{id}`. The first event, the submission, has no `fromStatus`. */
export const requestEventSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  sequenceNumber: z.number(),
  fromStatus: requestStatusSchema.nullable(),
  toStatus: requestStatusSchema,
  actorId: z.string(),
  at: instantSchema,
});
export type RequestEvent = z.infer<typeof requestEventSchema>;

/** An HR officer's change. An empty `comment` and a null `documentUrl` keep the stored values. */
export const requestUpdateSchema = z.object({
  status: requestStatusSchema.exclude(['cancelled']),
  comment: createOptionalTextSchema(REQUEST_COMMENT_MAX_LENGTH),
  documentUrl: z.string().pipe(filePathSchema).nullable(),
});
export type RequestUpdate = z.infer<typeof requestUpdateSchema>;

export const updateRequestSchema = requestUpdateSchema.extend({
  requestId: idSchema,
  expectedRevision: z.int(),
});
export type UpdateRequestInput = z.infer<typeof updateRequestSchema>;

export const cancelRequestSchema = z.object({ requestId: idSchema });
export type CancelRequestInput = z.infer<typeof cancelRequestSchema>;

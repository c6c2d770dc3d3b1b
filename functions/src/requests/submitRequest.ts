import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import {
  REQUEST_MAX_SUBMITS_PER_DAY,
  type ServiceRequest,
  type SubmitRequestInput,
  submitRequestSchema,
} from '@domain/requests';
import { getHistorySteps } from '@domain/requestTransitions';

import { addRequestEvents, findRequest, getRequestRef } from './requestStore';
import { defineCallable } from '../shared/callable';
import { readCompany } from '../shared/company';
import { createError, createPermissionError } from '../shared/errors';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';

const SUBMIT_LIMIT: RateLimit = {
  name: 'submitRequest',
  maxCallCount: REQUEST_MAX_SUBMITS_PER_DAY,
  windowMs: millisecondsInDay,
  reason: 'rateLimited',
};

/** A retry with an edited form must not report success: the edits would be lost. */
function assertIsRetry(request: ServiceRequest, { payload }: SubmitRequestInput, callerId: string) {
  if (request.employeeId !== callerId) {
    throw createPermissionError(`Request belongs to another employee: requestId=${request.id}`);
  }
  if (!isDeepStrictEqual({ ...request.payload, ...payload }, request.payload)) {
    const message = `Request exists with another payload: requestId=${request.id}`;
    throw createError('already-exists', 'requestAlreadySubmitted', message);
  }
}

async function createStoredPayload(db: Firestore, { type, payload }: SubmitRequestInput) {
  if (type === 'certificate') return payload;
  const { insurancePrograms } = await readCompany(db);
  const program = insurancePrograms.find(({ id }) => id === payload.programId);
  if (!program) {
    const message = 'payload.programId is not in config/company';
    throw createError('failed-precondition', 'programUnavailable', message);
  }
  return { ...payload, programName: program.name };
}

export const submitRequest = defineCallable(
  { role: 'employee', schema: submitRequestSchema },
  (context, input) =>
    context.db.runTransaction(async (transaction) => {
      const { db, caller } = context;
      const { requestId, type } = input;
      const existingRequest = await findRequest(db, transaction, requestId);
      if (existingRequest) return assertIsRetry(existingRequest, input, caller.id);

      const payload = await createStoredPayload(db, input);
      await consumeRateLimit(db, transaction, SUBMIT_LIMIT, caller.id);
      transaction.create(getRequestRef(db, requestId), {
        type,
        payload,
        employeeId: caller.id,
        status: 'submitted',
        assigneeId: null,
        hrComment: null,
        documentUrl: null,
        documentInfo: null,
        revision: 1,
        updatedById: caller.id,
        createdAt: FieldValue.serverTimestamp(),
        updatedAt: FieldValue.serverTimestamp(),
      });
      addRequestEvents(context, transaction, requestId, getHistorySteps('submitted'));
    }),
);

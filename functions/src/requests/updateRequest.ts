import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type ServiceRequest, updateRequestSchema } from '@domain/requests';
import { findUpdateError } from '@domain/requestTransitions';

import { markFileReferenced, markFileUnreferenced, requireUploadedFile } from '../files';
import { changeRequest } from './changeRequest';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';

/** One newer revision by the caller is their own attempt whose response was lost. */
function isRevisionCurrent(request: ServiceRequest, expectedRevision: number, callerId: string) {
  const isRetry = request.revision === expectedRevision + 1 && request.updatedById === callerId;
  return request.revision === expectedRevision || isRetry;
}

async function replaceDocument(
  db: Firestore,
  transaction: Transaction,
  request: ServiceRequest,
  documentUrl: string | null,
) {
  if (!documentUrl || documentUrl === request.documentUrl) return {};
  const { name, sizeBytes } = await requireUploadedFile(db, transaction, documentUrl, {
    purpose: 'document',
    parentId: request.id,
  });
  markFileReferenced(db, transaction, documentUrl);
  if (request.documentUrl) markFileUnreferenced(db, transaction, request.documentUrl);
  return { documentUrl, documentInfo: { name, sizeBytes } };
}

/** Changes a request's status, comment or document, unless it changed since the officer saw it. */
export const updateRequest = defineCallable(
  { role: 'hr', schema: updateRequestSchema },
  (context, { requestId, expectedRevision, ...update }) =>
    changeRequest(context, requestId, async (request, transaction) => {
      const { db, caller } = context;
      const errorReason = isRevisionCurrent(request, expectedRevision, caller.id)
        ? findUpdateError(request, update)
        : 'requestChanged';
      if (errorReason) {
        const message = `Request update refused: requestId=${requestId}, reason=${errorReason}, from=${request.status}, to=${update.status}`;
        throw createError('failed-precondition', errorReason, message);
      }
      return {
        status: update.status,
        assigneeId: update.status === request.status ? request.assigneeId : caller.id,
        hrComment: update.comment || request.hrComment,
        ...(await replaceDocument(db, transaction, request, update.documentUrl)),
      };
    }),
);

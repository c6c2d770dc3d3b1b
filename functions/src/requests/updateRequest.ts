import { type ServiceRequest, updateRequestSchema } from '@domain/requests';
import { findUpdateError } from '@domain/requestTransitions';

import { replaceFileReference } from '../files';
import { changeRequest } from './changeRequest';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';

/** One newer revision by the caller is their own attempt whose response was lost. */
function isRevisionCurrent(request: ServiceRequest, expectedRevision: number, callerId: string) {
  const isRetry = request.revision === expectedRevision + 1 && request.updatedById === callerId;
  return request.revision === expectedRevision || isRetry;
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
      const documentUrl = update.documentUrl ?? request.documentUrl;
      const newFile = await replaceFileReference(db, transaction, {
        purpose: 'document',
        parentId: requestId,
        previousPath: request.documentUrl,
        newPath: documentUrl,
      });
      return {
        status: update.status,
        assigneeId: update.status === request.status ? request.assigneeId : caller.id,
        hrComment: update.comment || request.hrComment,
        documentUrl,
        documentInfo: newFile
          ? { name: newFile.name, sizeBytes: newFile.sizeBytes }
          : request.documentInfo,
      };
    }),
);

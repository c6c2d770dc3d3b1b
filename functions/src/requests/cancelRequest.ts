import { cancelRequestSchema } from '@domain/requests';

import { changeRequest } from './changeRequest';
import { defineCallable } from '../shared/callable';
import { createPermissionError } from '../shared/errors';

export const cancelRequest = defineCallable(
  { role: 'employee', schema: cancelRequestSchema },
  (context, { requestId }) =>
    changeRequest(context, requestId, async ({ employeeId }) => {
      if (employeeId !== context.caller.id) {
        throw createPermissionError(`Caller is not the owner: requestId=${requestId}`);
      }
      return { status: 'cancelled' };
    }),
);

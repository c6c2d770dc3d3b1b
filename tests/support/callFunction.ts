import type { Employee } from '@domain/employees';
import type { ErrorReason } from '@domain/errors';
import type { Callable } from '@functions/shared/callable';

import { services } from './backend';
import { getTokenClaims } from './employees';

/** Runs a callable in this process as `caller`, or signed out for null. */
export function callFunction<Result>(
  callable: Callable<Result>,
  caller: Employee | null,
  input: unknown,
) {
  return callable.run(
    services,
    caller ? { uid: caller.id, ...getTokenClaims(caller) } : undefined,
    input,
  );
}

/** Matches an error that `createError` made with `reason`, for `rejects.toMatchObject`. */
export function matchReason(reason: ErrorReason) {
  return { details: { reason } };
}

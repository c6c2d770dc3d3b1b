import { DomainError } from '@domain/errors';

import { assertOnline } from './connection';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs a Firestore or Auth request: it rejects at once offline, and after `timeoutMs` without an
 * answer. A timeout does not cancel the request, which can still commit.
 */
export async function runRequest<T>(
  request: () => Promise<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  assertOnline();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new DomainError('unreachable', `Request timed out: timeoutMs=${timeoutMs}`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  try {
    return await Promise.race([request(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

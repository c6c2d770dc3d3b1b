import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { ErrorReason } from '@domain/errors';

/** The app shows the translation of `reason`. `message` is technical and must hold no user text. */
export function createError(code: FunctionsErrorCode, reason: ErrorReason, message: string) {
  return new HttpsError(code, message, { reason });
}

export function createPermissionError(message: string) {
  return createError('permission-denied', 'permissionDenied', message);
}

export function createNotFoundError(path: string) {
  return createError('not-found', 'notFound', `Document not found: path=${path}`);
}

export function parseInput<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw createError('invalid-argument', 'invalidInput', `Invalid input: ${issues.join('; ')}`);
}

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

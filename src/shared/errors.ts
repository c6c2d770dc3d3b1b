import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { DomainError, type ErrorReason } from '@domain/errors';

import { i18n } from './i18n/i18n';
import { en } from './i18n/resources';
import { getServices } from './services';

const REASON_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'credentialsIncorrect',
  'auth/user-not-found': 'credentialsIncorrect',
  'auth/wrong-password': 'credentialsIncorrect',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'permissionDenied',
  'auth/user-token-expired': 'recentSignInRequired',
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a failed connection as "internal".
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'permissionDenied',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  'permission-denied': 'permissionDenied',
};

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && value in en.errors;
}

const serverErrorSchema = z.object({
  details: z.object({ reason: z.custom<ErrorReason>(isErrorReason) }),
});

export function getErrorReason(error: unknown): ErrorReason {
  if (error instanceof DomainError) return error.reason;
  const serverError = serverErrorSchema.safeParse(error);
  if (serverError.success) return serverError.data.details.reason;
  return (error instanceof FirebaseError && REASON_BY_FIREBASE_CODE[error.code]) || 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorReason(error)}`);
}

/** Sends an unexpected error to the crash reporter, and ignores one that has a known reason. */
export function reportError(error: unknown): void {
  if (getErrorReason(error) !== 'unknown') return;
  getServices().crashReporter.reportError(
    error instanceof Error ? error : new Error(`Non-Error value thrown: type=${typeof error}`),
  );
}

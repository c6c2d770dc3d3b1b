import {
  type DocumentReference,
  type DocumentSnapshot,
  GrpcStatus,
} from 'firebase-admin/firestore';

import { CODE_MAX_ATTEMPTS, type VerifyCodeResult, verifyCodeSchema } from '@domain/accounts';
import { parseOptionalDocument } from '@domain/documents';

import { ensureAuthUser } from './accounts';
import {
  getVerificationCodeRef,
  hashCode,
  type VerificationCode,
  verificationCodeSchema,
} from './verificationCodes';
import { definePublicCallable } from '../shared/callable';
import { createError, getErrorCode } from '../shared/errors';

function parseUsableCode(snapshot: DocumentSnapshot): VerificationCode {
  const storedCode = parseOptionalDocument(verificationCodeSchema, snapshot);
  if (!storedCode?.codeHash || storedCode.expiresAt <= Date.now()) {
    throw createError('failed-precondition', 'codeExpired', 'The code is absent, used or expired');
  }
  if (storedCode.attemptCount >= CODE_MAX_ATTEMPTS) {
    const message = `Attempt limit reached: maxAttempts=${CODE_MAX_ATTEMPTS}`;
    throw createError('resource-exhausted', 'codeAttemptsExceeded', message);
  }
  return storedCode;
}

/**
 * Records one attempt and returns whether `code` matches. The update is conditional on the read, so
 * parallel attempts are all counted; transactions would wait on each other's locks and abort.
 */
async function recordAttempt(codeRef: DocumentReference, code: string): Promise<boolean> {
  const snapshot = await codeRef.get();
  const { codeHash, salt, attemptCount } = parseUsableCode(snapshot);
  const isMatch = hashCode(code, salt) === codeHash;
  const changes = { attemptCount: attemptCount + 1, codeHash: isMatch ? null : codeHash };
  try {
    await codeRef.update(changes, { lastUpdateTime: snapshot.updateTime });
    return isMatch;
  } catch (error) {
    if (getErrorCode(error) !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return recordAttempt(codeRef, code);
  }
}

export const verifyCode = definePublicCallable(
  verifyCodeSchema,
  async (context, { email, code }): Promise<VerifyCodeResult> => {
    const isCorrect = await recordAttempt(getVerificationCodeRef(context.db, email), code);
    if (!isCorrect) throw createError('invalid-argument', 'codeIncorrect', 'code does not match');

    // The token has no claims: claims passed to createCustomToken survive their revocation.
    const uid = await ensureAuthUser(context, email);
    return { customToken: await context.auth.createCustomToken(uid) };
  },
);

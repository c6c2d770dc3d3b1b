import { createHmac, randomInt, randomUUID } from 'node:crypto';

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@domain/accounts';
import { deriveId } from '@domain/ids';
import { instantSchema } from '@domain/instants';

/** `verificationCodes/{id}`. */
export const verificationCodeSchema = z.object({
  /** Null after the code has been used. */
  codeHash: z.string().nullable(),
  salt: z.string(),
  attemptCount: z.number(),
  sentAt: instantSchema,
  expiresAt: instantSchema,
});
export type VerificationCode = z.infer<typeof verificationCodeSchema>;

export function getVerificationCodeRef(db: Firestore, email: string) {
  return db.collection('verificationCodes').doc(deriveId('verificationCode', email));
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}

export function createCodeDocument(code: string) {
  const salt = randomUUID();
  return {
    codeHash: hashCode(code, salt),
    salt,
    attemptCount: 0,
    sentAt: Timestamp.now(),
    expiresAt: Timestamp.fromMillis(Date.now() + minutesToMilliseconds(CODE_LIFETIME_MINUTES)),
  };
}

import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  CODE_MAX_SENDS_PER_DAY,
  CODE_RESEND_INTERVAL_SECONDS,
  type RequestCodeResult,
  requestCodeSchema,
} from '@domain/accounts';
import { allowedDomainsSchema, getEmailDomain } from '@domain/company';
import { parseOptionalDocument } from '@domain/documents';

import { createCodeMail } from './codeMail';
import {
  createCodeDocument,
  generateCode,
  getVerificationCodeRef,
  verificationCodeSchema,
} from './verificationCodes';
import { definePublicCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';

const DAILY_CODE_LIMIT: RateLimit = {
  name: 'requestCode',
  maxCallCount: CODE_MAX_SENDS_PER_DAY,
  windowMs: millisecondsInDay,
  reason: 'codeDailyLimitExceeded',
};

async function assertAllowedDomain(db: Firestore, email: string): Promise<void> {
  const config = parseOptionalDocument(allowedDomainsSchema, await db.doc('config/domains').get());
  if (!config?.domains.includes(getEmailDomain(email))) {
    const message = 'The domain of email is not in config/domains';
    throw createError('invalid-argument', 'workEmailRequired', message);
  }
}

function getResendDelaySeconds(sentAt: number): number {
  return Math.ceil(CODE_RESEND_INTERVAL_SECONDS - (Date.now() - sentAt) / 1000);
}

/**
 * Mails a code for registration or a password reset. Within the resend interval it sends nothing
 * and the previous code stays valid. It never reads whether the address has an account.
 */
export const requestCode = definePublicCallable(
  requestCodeSchema,
  async ({ db, mailer }, { email, locale }): Promise<RequestCodeResult> => {
    await assertAllowedDomain(db, email);
    const codeRef = getVerificationCodeRef(db, email);
    const code = generateCode();

    const remainingDelaySeconds = await db.runTransaction(async (transaction) => {
      const previous = parseOptionalDocument(
        verificationCodeSchema,
        await transaction.get(codeRef),
      );
      const delaySeconds = previous ? getResendDelaySeconds(previous.sentAt) : 0;
      if (delaySeconds > 0) return delaySeconds;
      await consumeRateLimit(db, transaction, DAILY_CODE_LIMIT, codeRef.id);
      transaction.set(codeRef, createCodeDocument(code));
      return 0;
    });
    if (remainingDelaySeconds > 0) return { resendDelaySeconds: remainingDelaySeconds };

    try {
      await mailer.send(createCodeMail(email, code, locale));
    } catch (error) {
      logger.error('Failed to send the verification mail', error);
      await codeRef.delete();
      throw createError('unavailable', 'mailFailed', 'The SMTP server did not accept the mail');
    }
    return { resendDelaySeconds: CODE_RESEND_INTERVAL_SECONDS };
  },
);

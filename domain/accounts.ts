import { z } from 'zod';

import { employeeDetailsSchema, localeSchema } from './employees';
import { withReason } from './errors';
import { emailSchema } from './fields';

export type AccountErrorReason =
  | 'workEmailRequired'
  | 'codeIncomplete'
  | 'codeIncorrect'
  | 'codeExpired'
  | 'codeAttemptsExceeded'
  | 'codeDailyLimitExceeded'
  | 'mailFailed'
  | 'passwordTooShort'
  | 'credentialsIncorrect'
  | 'passwordIncorrect'
  | 'recentSignInRequired';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const CODE_MAX_SENDS_PER_DAY = 10;
export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

export const currentPasswordSchema = z.string().min(1, withReason('required'));

const newPasswordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH, withReason('passwordTooShort'))
  .max(PASSWORD_MAX_LENGTH, withReason('tooLong'));

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const requestCodeSchema = z.object({ email: emailSchema, locale: localeSchema });
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export interface RequestCodeResult {
  resendDelaySeconds: number;
}

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, withReason('codeIncomplete'))),
});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;
export interface VerifyCodeResult {
  customToken: string;
}

export const setPasswordSchema = z.object({ password: newPasswordSchema });
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;

export const completeRegistrationSchema = employeeDetailsSchema.extend({
  password: newPasswordSchema,
  locale: localeSchema,
});
export type CompleteRegistrationInput = z.infer<typeof completeRegistrationSchema>;

/** The address to sign in with after the server has set a password. */
export interface PasswordSetResult {
  email: string;
}

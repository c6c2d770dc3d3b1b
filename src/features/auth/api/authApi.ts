import { createCallable } from '@/shared/firebase';
import { changePassword, signInWithCodeToken } from '@/shared/session';
import type {
  CompleteRegistrationInput,
  RequestCodeInput,
  RequestCodeResult,
  SetPasswordInput,
  VerifyCodeInput,
  VerifyCodeResult,
} from '@domain/accounts';

export const requestCode = createCallable<RequestCodeInput, RequestCodeResult>('requestCode');

const verifyCode = createCallable<VerifyCodeInput, VerifyCodeResult>('verifyCode');

export async function signInWithCode(input: VerifyCodeInput): Promise<void> {
  const { customToken } = await verifyCode(input);
  await signInWithCodeToken(customToken);
}

export function completeRegistration(input: CompleteRegistrationInput): Promise<void> {
  return changePassword(createCallable('completeRegistration'), input);
}

export function setPassword(input: SetPasswordInput): Promise<void> {
  return changePassword(createCallable('setPassword'), input);
}

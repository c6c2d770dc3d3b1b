import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { create } from 'zustand';

import type { PasswordSetResult, SignInInput } from '@domain/accounts';

import { runRequest } from '../network';
import { getServices } from '../services';
import { waitForState } from '../waitForState';
import { useSessionStore } from './sessionStore';

export const usePasswordChangeStore = create(() => ({
  /** While this device changes the password, its own revoked token must not sign it out. */
  isInProgress: false,
  completedCount: 0,
}));

/** Resolves when the session is loaded, so that a form stays busy until the next screen opens. */
export async function signInWithPassword({ email, password }: SignInInput): Promise<void> {
  await runRequest(() => signInWithEmailAndPassword(getServices().auth, email, password));
  await waitForState(useSessionStore, ({ session }) => session?.isCodeSignIn === false);
}

export async function signInWithCodeToken(customToken: string): Promise<void> {
  await runRequest(() => signInWithCustomToken(getServices().auth, customToken));
  await waitForState(useSessionStore, ({ session }) => session?.isCodeSignIn === true);
}

/** The session listener then clears the account's data. */
export function signOut(): Promise<void> {
  return getServices().auth.signOut();
}

/** Calls a function that sets the password, then signs in with it: the change ends the current sign-in. */
export async function changePassword<Input extends { password: string }>(
  callFunction: (input: Input) => Promise<PasswordSetResult>,
  input: Input,
): Promise<void> {
  usePasswordChangeStore.setState({ isInProgress: true });
  try {
    const { email } = await callFunction(input);
    await signInWithPassword({ email, password: input.password });
    usePasswordChangeStore.setState((state) => ({ completedCount: state.completedCount + 1 }));
  } finally {
    usePasswordChangeStore.setState({ isInProgress: false });
  }
}

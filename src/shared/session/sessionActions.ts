import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { create } from 'zustand';

import type { PasswordSetResult, SignInInput } from '@domain/accounts';

import { runRequest } from '../network';
import { getServices } from '../services';
import { type Session, useSessionStore } from './sessionStore';

export const usePasswordChangeStore = create(() => ({
  /** While this device changes the password, its own revoked token must not sign it out. */
  isInProgress: false,
  completedCount: 0,
}));

function waitForSession(isExpected: (session: Session) => boolean): Promise<void> {
  return new Promise((resolve) => {
    function checkSession() {
      const { session } = useSessionStore.getState();
      if (!session || !isExpected(session)) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = useSessionStore.subscribe(checkSession);
    checkSession();
  });
}

/** Resolves when the session is loaded, so that a form stays busy until the next screen opens. */
export function signInWithPassword({ email, password }: SignInInput): Promise<void> {
  return runRequest(async () => {
    await signInWithEmailAndPassword(getServices().auth, email, password);
    await waitForSession((session) => !session.isCodeSignIn);
  });
}

export function signInWithCodeToken(customToken: string): Promise<void> {
  return runRequest(async () => {
    await signInWithCustomToken(getServices().auth, customToken);
    await waitForSession((session) => session.isCodeSignIn);
  });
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

import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import { getErrorReason, reportError } from '@/shared/errors';
import { createCallable } from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getServices } from '@/shared/services';
import { signOut } from '@/shared/session';
import { DomainError } from '@domain/errors';

/** Sign-out must not wait long for an unreachable server. */
const UNREGISTER_TIMEOUT_MS = 3000;

/** Renews the sign-in, which the server requires before a password change or a deletion. */
export async function confirmPassword(password: string): Promise<void> {
  const user = getServices().auth.currentUser;
  if (!user?.email) throw new DomainError('unreachable', 'Firebase Auth has not loaded the user');
  const credential = EmailAuthProvider.credential(user.email, password);
  try {
    await runRequest(() => reauthenticateWithCredential(user, credential));
  } catch (error) {
    if (getErrorReason(error) !== 'credentialsIncorrect') throw error;
    throw new DomainError('passwordIncorrect', 'Reauthentication was refused');
  }
}

export async function deleteAccount(password: string): Promise<void> {
  await confirmPassword(password);
  await createCallable('deleteAccount')(null);
  await signOut();
}

export async function unregisterAndSignOut(): Promise<void> {
  await runRequest(() => getServices().pushGateway.unregister(), UNREGISTER_TIMEOUT_MS).catch(
    reportError,
  );
  await signOut();
}

import { onIdTokenChanged, type User } from 'firebase/auth';
import { create } from 'zustand';

import { accessClaimsSchema } from '@domain/access';
import { type Employee, employeeSchema } from '@domain/employees';

import { clearAccountData } from '../accountScope';
import { reportError } from '../errors';
import { getDocumentRef, subscribeToDocument, type Unsubscribe } from '../firebase';
import { usePreferencesStore } from '../preferences';
import { getServices } from '../services';
import { signOut } from './sessionActions';
import { getSessionStatus, type Session, useSessionStore } from './sessionStore';

/** `idToken` is undefined until Firebase Auth has loaded, and null when it has no valid token. */
export const useIdTokenStore = create<{ idToken?: string | null }>(() => ({}));

/** Keeps the session equal to the Auth user and their employee document; returns the stop function. */
export function startSessionListener(): Unsubscribe {
  let unsubscribeFromEmployee: Unsubscribe | undefined;
  let latestLoadId = 0;

  function handleEmployee(user: User, token: Omit<Session, 'employee'>, employee: Employee | null) {
    if (employee?.deleted) {
      signOut().catch(reportError);
      return;
    }
    const previous = useSessionStore.getState().session;
    if (employee?.deactivated && getSessionStatus(previous) === 'active') {
      // Clearing closes every listener, this one included, so the session is loaded again.
      clearAccountData().catch(reportError);
      loadSession(user).catch(reportError);
    }
    const { locale, isLocaleUnsaved } = usePreferencesStore.getState();
    if (employee && employee.locale !== locale && !isLocaleUnsaved) {
      usePreferencesStore.setState({ locale: employee.locale });
    }
    useSessionStore.setState({ session: { ...token, employee } });
  }

  async function loadSession(user: User | null) {
    const loadId = ++latestLoadId;
    unsubscribeFromEmployee?.();
    const { session } = useSessionStore.getState();
    if (session && session.userId !== user?.uid) await clearAccountData();

    // An expired token cannot be refreshed offline. Its later refresh calls this function again.
    const tokenResult = await user?.getIdTokenResult().catch(reportError);
    if (loadId !== latestLoadId) return;
    useIdTokenStore.setState({ idToken: tokenResult?.token ?? null });
    if (!user || !tokenResult) return;

    const token = {
      userId: user.uid,
      claims: accessClaimsSchema.parse(tokenResult.claims),
      isCodeSignIn: tokenResult.signInProvider === 'custom',
    };
    unsubscribeFromEmployee = subscribeToDocument(
      getDocumentRef(`employees/${user.uid}`),
      employeeSchema,
      {
        next: (employee) => handleEmployee(user, token, employee),
        error: reportError,
      },
    );
  }

  const unsubscribeFromAuth = onIdTokenChanged(getServices().auth, (user) => {
    loadSession(user).catch(reportError);
  });

  return () => {
    latestLoadId++;
    unsubscribeFromAuth();
    unsubscribeFromEmployee?.();
  };
}

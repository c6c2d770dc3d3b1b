import { useEffect } from 'react';

import { accessClaimsSchema, areClaimsCurrent, isTokenRevoked } from '@domain/access';
import type { Employee } from '@domain/employees';

import { reportError } from '../errors';
import { showToast } from '../feedback';
import { i18n } from '../i18n';
import { getServices } from '../services';
import { signOut, usePasswordChangeStore } from './sessionActions';
import { useSessionStore } from './sessionStore';

const FIRST_REFRESH_DELAY_MS = 250;
const MAX_REFRESH_DELAY_MS = 60_000;

/** The server writes the document before the claims, so one refresh can come too early. */
function startTokenRefresh(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleRefresh(delayMs: number) {
    timer = setTimeout(() => {
      getServices().auth.currentUser?.getIdToken(true).catch(reportError);
      scheduleRefresh(Math.min(delayMs * 2, MAX_REFRESH_DELAY_MS));
    }, delayMs);
  }
  scheduleRefresh(FIRST_REFRESH_DELAY_MS);
  return () => clearTimeout(timer);
}

/** Reads the claims from Auth: after a new sign-in, the session's are stale until its next snapshot. */
async function signOutIfRevoked(employee: Employee): Promise<void> {
  const tokenResult = await getServices().auth.currentUser?.getIdTokenResult();
  if (!tokenResult || !isTokenRevoked(accessClaimsSchema.parse(tokenResult.claims), employee))
    return;
  await signOut();
  showToast('info', i18n.t('auth.signedOutByPasswordChange'));
}

/** Refreshes the token while its claims differ from the employee document, and ends a revoked sign-in. */
export function useTokenMaintenance(): void {
  const session = useSessionStore((state) => state.session);
  const isChangingPassword = usePasswordChangeStore((state) => state.isInProgress);
  const employee = session?.employee;
  const areClaimsStale = !!employee && !areClaimsCurrent(session.claims, employee);

  useEffect(() => (areClaimsStale ? startTokenRefresh() : undefined), [areClaimsStale]);

  useEffect(() => {
    if (employee && !isChangingPassword) signOutIfRevoked(employee).catch(reportError);
  }, [employee, isChangingPassword]);
}

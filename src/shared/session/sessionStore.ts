import { z } from 'zod';

import { accessClaimsSchema, type AccountStatus, getAccountStatus, hasRole } from '@domain/access';
import { type Employee, employeeSchema, type Role } from '@domain/employees';

import { createPersistedStore } from '../storage';

const sessionSchema = z.object({
  userId: z.string(),
  claims: accessClaimsSchema,
  /** The user signed in with a mailed code and has yet to set a password. */
  isCodeSignIn: z.boolean(),
  /** Null until the registration is complete. */
  employee: employeeSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Persisted, so that the app opens signed in before Firebase Auth has answered, and offline. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  schema: z.object({ session: sessionSchema.nullable() }),
  initialState: { session: null },
});

export type SessionStatus = AccountStatus | 'signedOut' | 'setup';

export function getSessionStatus(session: Session | null): SessionStatus {
  if (!session) return 'signedOut';
  if (!session.employee) return 'setup';
  const status = getAccountStatus(session.employee);
  if (session.isCodeSignIn && status !== 'deactivated') return 'setup';
  return status === 'active' && !session.claims.approved ? 'pending' : status;
}

export function getCurrentUserId(): string {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('getCurrentUserId was called without a session');
  return session.userId;
}

/** For components that render only while a registered employee is signed in. */
export function useCurrentEmployee(): Employee {
  const employee = useSessionStore((state) => state.session?.employee);
  if (!employee) throw new Error('useCurrentEmployee was called without a registered employee');
  return employee;
}

export function useHasRole(role: Role): boolean {
  return useSessionStore(
    ({ session }) => !!session?.employee && hasRole(session.claims, session.employee, role),
  );
}

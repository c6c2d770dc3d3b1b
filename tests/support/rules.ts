import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import type { Employee } from '@domain/employees';

import { projectId } from './backend';
import { getTokenClaims } from './employees';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each denied write as a warning.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client that the rules see as `employee`, or as signed out for null. */
export function getClientDb(employee: Employee | null) {
  const context = employee
    ? environment.authenticatedContext(employee.id, getTokenClaims(employee))
    : environment.unauthenticatedContext();
  return context.firestore();
}

export function expectAllowed(operation: Promise<unknown>) {
  return expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export function expectDenied(operation: Promise<unknown>) {
  return expect(operation.then(() => 'allowed')).rejects.toMatchObject({
    code: 'permission-denied',
  });
}

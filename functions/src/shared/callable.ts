import { onCall } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Employee, Role } from '@domain/employees';

import { authorizeCaller, type IdToken, requireToken } from './authorization';
import { parseInput } from './errors';
import type { Services } from './services';

export interface CallerContext extends Services {
  caller: Employee;
  token: IdToken;
}

interface PublicContext extends Services {
  token: IdToken | undefined;
}

export interface Callable<Result> {
  /** Null when the handler decides access itself. */
  requiredRole: Role | null;
  run(services: Services, token: IdToken | undefined, data: unknown): Promise<Result>;
}

/** Defines a callable that checks the caller's role and parses the input before `handler` runs. */
export function defineCallable<Input, Result>(
  { role, schema }: { role: Role; schema: z.ZodType<Input> },
  handler: (context: CallerContext, input: Input) => Promise<Result>,
): Callable<Result> {
  return {
    requiredRole: role,
    async run(services, optionalToken, data) {
      const token = requireToken(optionalToken);
      const caller = await authorizeCaller(services.db, token, role);
      return handler({ ...services, caller, token }, parseInput(schema, data));
    },
  };
}

/** Defines a callable for a caller who may be signed out or unapproved. */
export function definePublicCallable<Input, Result>(
  schema: z.ZodType<Input>,
  handler: (context: PublicContext, input: Input) => Promise<Result>,
): Callable<Result> {
  return {
    requiredRole: null,
    run: async (services, token, data) => handler({ ...services, token }, parseInput(schema, data)),
  };
}

export function createCallableFunctions(
  services: Services,
  callables: Record<string, Callable<unknown>>,
) {
  return Object.fromEntries(
    Object.entries(callables).map(([name, callable]) => [
      name,
      onCall((request) => callable.run(services, request.auth?.token, request.data)),
    ]),
  );
}

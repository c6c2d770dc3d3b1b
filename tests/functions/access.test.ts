import { roleSchema } from '@domain/employees';
import { callables } from '@functions/createFunctions';
import type { Callable } from '@functions/shared/callable';
import { callFunction } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';

const ALL_CALLABLES = Object.entries<Callable<unknown>>(callables);
const PROTECTED_CALLABLES = ALL_CALLABLES.filter(([, { requiredRole }]) => requiredRole !== null);

/** Returns the names of the callables that do not reject with `expectedCode`. */
async function findUnexpectedResults(
  entries: typeof ALL_CALLABLES,
  caller: TestEmployee | null,
  input: unknown,
  expectedCode: string,
) {
  const codes = await Promise.all(
    entries.map(([, callable]) =>
      callFunction(callable, caller, input).catch((error) => error.code),
    ),
  );
  return entries.filter((_entry, index) => codes[index] !== expectedCode).map(([name]) => name);
}

it("leaves only the functions of an account's own lifecycle open to unapproved callers", () => {
  const names = ALL_CALLABLES.filter(([, { requiredRole }]) => requiredRole === null).map(
    ([name]) => name,
  );

  expect(names).toEqual([
    'requestCode',
    'verifyCode',
    'completeRegistration',
    'setPassword',
    'deleteAccount',
  ]);
});

describe('every protected callable', () => {
  it('rejects a signed-out caller', async () => {
    expect(await findUnexpectedResults(PROTECTED_CALLABLES, null, {}, 'unauthenticated')).toEqual(
      [],
    );
  });

  it.each([{ approved: false }, { deactivated: true }, { tokensValidAfter: 4e9 }])(
    'rejects a token with every role once the document has %j',
    async (fields) => {
      const caller = await createTestEmployee({ roles: roleSchema.options });
      await updateEmployee(caller, fields);

      expect(
        await findUnexpectedResults(PROTECTED_CALLABLES, caller, {}, 'permission-denied'),
      ).toEqual([]);
    },
  );

  it.each(['editor', 'hr', 'manager', 'admin'])(
    'of the role %s rejects a caller with every other role',
    async (role) => {
      const caller = await createTestEmployee({
        roles: roleSchema.options.filter((option) => option !== role),
      });
      const roleCallables = PROTECTED_CALLABLES.filter(
        ([, { requiredRole }]) => requiredRole === role,
      );

      expect(roleCallables).not.toEqual([]);
      expect(await findUnexpectedResults(roleCallables, caller, {}, 'permission-denied')).toEqual(
        [],
      );
    },
  );
});

describe('every callable', () => {
  it.each([[1], ['text'], [[1]]])('rejects the malformed input %j', async (input) => {
    const caller = await createTestEmployee({ roles: roleSchema.options });

    expect(await findUnexpectedResults(ALL_CALLABLES, caller, input, 'invalid-argument')).toEqual(
      [],
    );
  });

  it('rejects a 100,000-character value in every field', async () => {
    const caller = await createTestEmployee({ roles: roleSchema.options });
    const input = new Proxy({}, { get: () => 'a'.repeat(100_000), has: () => true });

    expect(await findUnexpectedResults(ALL_CALLABLES, caller, input, 'invalid-argument')).toEqual(
      [],
    );
  });
});

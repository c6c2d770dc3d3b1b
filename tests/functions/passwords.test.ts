import { ensureAuthUser } from '@functions/auth/accounts';
import { completeRegistration } from '@functions/auth/completeRegistration';
import { setPassword } from '@functions/auth/setPassword';
import { registerDevice } from '@functions/notifications/registerDevice';
import { auth, readDocument, services } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmail, createTestEmployee, getTokenClaims } from '@tests/support/employees';

const REGISTRATION = {
  fullName: '  Nina   Park ',
  position: 'Designer',
  department: 'IT',
  birthDate: '5.3.1990',
  password: 'a long password',
  locale: 'en',
};

function createToken(uid: string, ageSeconds = 0) {
  return { uid, auth_time: Math.floor(Date.now() / 1000) - ageSeconds };
}

async function registerAccount(input: object = REGISTRATION) {
  const uid = await ensureAuthUser(services, createTestEmail());
  await completeRegistration.run(services, createToken(uid), input);
  return uid;
}

describe('completeRegistration', () => {
  it('stores a pending employee, whatever the input claims', async () => {
    const uid = await registerAccount({ ...REGISTRATION, approved: true, roles: ['admin'] });

    expect(await readDocument(`employees/${uid}`)).toMatchObject({
      fullName: 'Nina Park',
      approved: false,
      roles: ['employee'],
    });
  });

  it('keeps the year of birth in the private profile only', async () => {
    const uid = await registerAccount();

    expect(await readDocument(`employees/${uid}`)).not.toHaveProperty('birthDate');
    expect(await readDocument(`employees/${uid}/private/profile`)).toMatchObject({
      birthDate: '1990-03-05',
    });
  });

  it('changes nothing on a second call', async () => {
    const uid = await registerAccount();

    await completeRegistration.run(services, createToken(uid), {
      ...REGISTRATION,
      position: 'Director',
    });

    expect(await readDocument(`employees/${uid}`)).toMatchObject({ position: 'Designer' });
  });

  it('rejects a uid that verifyCode did not issue, even with a work address in its token', async () => {
    const email = createTestEmail();
    const { uid } = await auth.createUser({ email });
    const token = { ...createToken(uid), email };

    await expect(completeRegistration.run(services, token, REGISTRATION)).rejects.toMatchObject(
      matchReason('permissionDenied'),
    );
  });
});

describe('setPassword', () => {
  const input = { password: 'a new password' };

  it('revokes tokens issued before the change', async () => {
    const employee = await createTestEmployee();
    const earlierToken = { ...getTokenClaims(employee), ...createToken(employee.id, 5) };

    await callFunction(setPassword, employee, input);

    await expect(
      registerDevice.run(services, earlierToken, { token: 'a', platform: 'ios' }),
    ).rejects.toMatchObject(matchReason('permissionDenied'));
  });

  it('rejects a revoked token', async () => {
    const employee = await createTestEmployee();
    await callFunction(setPassword, employee, input);

    await expect(
      setPassword.run(services, createToken(employee.id, 5), input),
    ).rejects.toMatchObject(matchReason('permissionDenied'));
  });

  it('rejects a sign-in that is an hour old', async () => {
    const employee = await createTestEmployee();

    await expect(
      setPassword.run(services, createToken(employee.id, 3600), input),
    ).rejects.toMatchObject(matchReason('recentSignInRequired'));
  });

  it('rejects a deactivated employee', async () => {
    const employee = await createTestEmployee({ deactivated: true });

    await expect(callFunction(setPassword, employee, input)).rejects.toMatchObject(
      matchReason('permissionDenied'),
    );
  });

  it('rejects a signed-out caller', async () => {
    await expect(callFunction(setPassword, null, input)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

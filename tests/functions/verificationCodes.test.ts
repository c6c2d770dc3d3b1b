import { Timestamp } from 'firebase-admin/firestore';

import { CODE_MAX_ATTEMPTS, CODE_MAX_SENDS_PER_DAY } from '@domain/accounts';
import { requestCode } from '@functions/auth/requestCode';
import { getVerificationCodeRef } from '@functions/auth/verificationCodes';
import { verifyCode } from '@functions/auth/verifyCode';
import { auth, db, getMailedCode, sentMails, services } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmail, createTestEmployee } from '@tests/support/employees';

jest.mock('firebase-functions/logger');

function callRequestCode(email: string, locale = 'en') {
  return callFunction(requestCode, null, { email, locale });
}

async function createMailedCode(email = createTestEmail()) {
  await callRequestCode(email);
  const code = getMailedCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function expireResendInterval(email: string) {
  return getVerificationCodeRef(db, email).update({
    sentAt: Timestamp.fromMillis(Date.now() - 60_000),
  });
}

async function getTokenPayload(email: string, code: string) {
  const { customToken } = await callFunction(verifyCode, null, { email, code });
  return JSON.parse(Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString());
}

describe('requestCode', () => {
  it('mails six digits in the requested language', async () => {
    const email = createTestEmail();

    await callRequestCode(email, 'ru');

    expect(sentMails).toMatchObject([
      { to: email, text: expect.stringMatching(/^Ваш код: \d{6}\n/) },
    ]);
  });

  it.each(['a@elsewhere.test', 'a@example.com.elsewhere.test', 'a@mail.example.com'])(
    'rejects the domain of %s',
    async (email) => {
      await expect(callRequestCode(email)).rejects.toMatchObject(matchReason('workEmailRequired'));
    },
  );

  it('answers alike for a known and an unknown address', async () => {
    const employee = await createTestEmployee();

    expect(await callRequestCode(employee.email)).toEqual(await callRequestCode(createTestEmail()));
  });

  it('stores only a hash of the code', async () => {
    const { email, code } = await createMailedCode();

    const document = await getVerificationCodeRef(db, email).get();

    expect(Object.values(document.data() ?? {})).not.toContain(code);
  });

  it('stores a lifetime of 10 minutes', async () => {
    const { email } = await createMailedCode();

    const document = await getVerificationCodeRef(db, email).get();

    expect(document.get('expiresAt').seconds - document.get('sentAt').seconds).toBeCloseTo(600, -1);
  });

  it('sends no second mail within a minute', async () => {
    const { email } = await createMailedCode();

    await callRequestCode(email);

    expect(sentMails).toHaveLength(1);
  });

  it('rejects a request over the daily limit', async () => {
    const email = createTestEmail();
    for (let sendCount = 0; sendCount < CODE_MAX_SENDS_PER_DAY; sendCount++) {
      await callRequestCode(email);
      await expireResendInterval(email);
    }

    await expect(callRequestCode(email)).rejects.toMatchObject(
      matchReason('codeDailyLimitExceeded'),
    );
  });

  it('reports an SMTP failure and allows an immediate retry', async () => {
    const email = createTestEmail();
    jest.spyOn(services.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await expect(callRequestCode(email)).rejects.toMatchObject(matchReason('mailFailed'));
    await callRequestCode(email);

    expect(sentMails).toHaveLength(1);
  });
});

describe('verifyCode', () => {
  it('issues a token for the existing uid of an employee', async () => {
    const employee = await createTestEmployee();
    const { code } = await createMailedCode(employee.email);

    const payload = await getTokenPayload(` ${employee.email.toUpperCase()} `, code);

    expect(payload.uid).toBe(employee.id);
  });

  it('puts no claim into the custom token', async () => {
    const admin = await createTestEmployee({ role: 'admin' });
    const { code } = await createMailedCode(admin.email);

    expect(await getTokenPayload(admin.email, code)).not.toHaveProperty('claims');
  });

  it('accepts a code pasted with a space', async () => {
    const { email, code } = await createMailedCode();

    expect(await getTokenPayload(email, `${code.slice(0, 3)} ${code.slice(3)}`)).toHaveProperty(
      'uid',
    );
  });

  it('replaces an Auth user that the server did not create', async () => {
    const { email, code } = await createMailedCode();
    const foreignUser = await auth.createUser({ email, password: 'a foreign password' });

    const payload = await getTokenPayload(email, code);

    expect(payload.uid).not.toBe(foreignUser.uid);
    await expect(auth.getUser(foreignUser.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('rejects a second use of the code', async () => {
    const { email, code } = await createMailedCode();
    await getTokenPayload(email, code);

    await expect(getTokenPayload(email, code)).rejects.toMatchObject(matchReason('codeExpired'));
  });

  it('rejects an expired code', async () => {
    const { email, code } = await createMailedCode();
    await getVerificationCodeRef(db, email).update({ expiresAt: Timestamp.now() });

    await expect(getTokenPayload(email, code)).rejects.toMatchObject(matchReason('codeExpired'));
  });

  it('rejects the right code after the attempt limit', async () => {
    const { email, code, wrongCode } = await createMailedCode();
    for (let attemptCount = 0; attemptCount < CODE_MAX_ATTEMPTS; attemptCount++) {
      await expect(getTokenPayload(email, wrongCode)).rejects.toMatchObject(
        matchReason('codeIncorrect'),
      );
    }

    await expect(getTokenPayload(email, code)).rejects.toMatchObject(
      matchReason('codeAttemptsExceeded'),
    );
  });

  it('compares at most 5 of 50 parallel wrong codes', async () => {
    const { email, wrongCode } = await createMailedCode();

    const reasons = await Promise.all(
      Array.from({ length: 50 }, () =>
        getTokenPayload(email, wrongCode).catch((error) => error.details?.reason),
      ),
    );

    expect(reasons.filter((reason) => reason === 'codeIncorrect')).toHaveLength(CODE_MAX_ATTEMPTS);
  });
});

import { deleteAccount } from '@functions/profile/deleteAccount';
import { setPhoto } from '@functions/profile/setPhoto';
import { auth, db, readCollection, readDocument, services } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import {
  createTestEmployee,
  getTokenClaims,
  type TestEmployee,
  updateEmployee,
} from '@tests/support/employees';

import { seedFile } from '../../dev/seed/files';

function uploadPhoto({ id }: TestEmployee) {
  return seedFile(
    services,
    {
      purpose: 'photo',
      parentId: id,
      uploaderId: id,
      name: 'photo.jpg',
      contentType: 'image/jpeg',
    },
    Buffer.from('ffd8ff', 'hex'),
  );
}

describe('setPhoto', () => {
  it('stores the path of an uploaded photo', async () => {
    const employee = await createTestEmployee();
    const photoUrl = await uploadPhoto(employee);

    await callFunction(setPhoto, employee, { photoUrl });

    expect(await readDocument(`employees/${employee.id}`)).toMatchObject({ photoUrl });
  });

  it('marks a removed photo for deletion', async () => {
    const employee = await createTestEmployee();
    const photoUrl = await uploadPhoto(employee);
    await callFunction(setPhoto, employee, { photoUrl });

    await callFunction(setPhoto, employee, { photoUrl: null });

    expect(await readDocument(photoUrl)).toMatchObject({ unreferencedSince: expect.anything() });
  });

  it("rejects another employee's photo", async () => {
    const photoUrl = await uploadPhoto(await createTestEmployee());

    await expect(
      callFunction(setPhoto, await createTestEmployee(), { photoUrl }),
    ).rejects.toMatchObject(matchReason('fileMissing'));
  });
});

describe('deleteAccount', () => {
  it('leaves a tombstone without personal data', async () => {
    const employee = await createTestEmployee({ phone: '+79001234567' });

    await callFunction(deleteAccount, employee, null);

    const tombstone = await readDocument(`employees/${employee.id}`);
    expect(tombstone).toMatchObject({ approved: true, deactivated: true, deleted: true });
    expect(
      Object.values(tombstone ?? {}).filter((value) => typeof value === 'string' && value !== ''),
    ).toEqual(['en']);
  });

  it('erases the private profile, the address, photos and greetings', async () => {
    const employee = await createTestEmployee();
    await uploadPhoto(employee);
    await db.collection('greetings').add({ fromId: employee.id, toId: 'colleague' });
    await db.collection('greetings').add({ fromId: 'colleague', toId: employee.id });

    await callFunction(deleteAccount, employee, null);

    const collections = await Promise.all(
      [`employees/${employee.id}/private`, 'accounts', 'files', 'greetings'].map(readCollection),
    );
    expect(collections.flat()).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    const employee = await createTestEmployee();

    await callFunction(deleteAccount, employee, null);

    await expect(auth.getUser(employee.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it.each([{ declined: false }, { declined: true }])(
    'erases an unapproved account with %j',
    async (fields) => {
      const employee = await createTestEmployee({ approved: false, ...fields });

      await callFunction(deleteAccount, employee, null);

      expect(await readDocument(`employees/${employee.id}`)).toMatchObject({
        fullName: '',
        approved: true,
        declined: false,
        deactivated: true,
        deleted: true,
      });
    },
  );

  it('rejects a signed-out caller', async () => {
    await expect(callFunction(deleteAccount, null, null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it.each([{ deactivated: true }, { tokensValidAfter: 4e9 }])(
    'rejects a token once the document has %j',
    async (fields) => {
      const employee = await createTestEmployee();
      await updateEmployee(employee, fields);

      await expect(callFunction(deleteAccount, employee, null)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  it('rejects the last admin', async () => {
    await expect(
      callFunction(deleteAccount, await createTestEmployee({ role: 'admin' }), null),
    ).rejects.toMatchObject(matchReason('lastAdmin'));
  });

  it('rejects a sign-in that is an hour old', async () => {
    const employee = await createTestEmployee();
    const token = {
      ...getTokenClaims(employee),
      uid: employee.id,
      auth_time: Date.now() / 1000 - 3600,
    };

    await expect(deleteAccount.run(services, token, null)).rejects.toMatchObject(
      matchReason('recentSignInRequired'),
    );
  });
});

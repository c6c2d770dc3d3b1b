import { FieldValue, Filter, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { assertNotLastAdmin } from '../admin';
import { getAccountRef } from '../auth';
import { leaveAllGroups } from '../chats';
import { deleteFile } from '../files';
import { deleteDeviceTokens, getInboxNotificationRef } from '../notifications';
import { authorizeAccountOwner } from '../shared/authorization';
import { definePublicCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

/** The document stays, so that every device's directory sync removes the person. */
const TOMBSTONE_FIELDS = {
  email: '',
  fullName: '',
  position: '',
  department: '',
  birthMonthDay: '',
  phone: null,
  photoUrl: null,
  roles: [],
  // This also takes an unapproved account out of the admins' lists of registrations.
  approved: true,
  declined: false,
  deactivated: true,
  deleted: true,
};

async function deleteGreetings(db: Firestore, employeeId: string): Promise<void> {
  const isParty = Filter.or(
    Filter.where('fromId', '==', employeeId),
    Filter.where('toId', '==', employeeId),
  );
  const snapshot = await db.collection('greetings').where(isParty).get();
  await Promise.all(
    snapshot.docs.flatMap((greeting) => [
      greeting.ref.delete(),
      getInboxNotificationRef(db, greeting.get('toId') as string, greeting.id).delete(),
    ]),
  );
}

/** Includes replaced photos that the scheduled cleanup has yet to delete. */
async function deletePhotos(db: Firestore, employeeId: string): Promise<void> {
  const snapshot = await db
    .collection('files')
    .where('purpose', '==', 'photo')
    .where('parentId', '==', employeeId)
    .get();
  await Promise.all(snapshot.docs.map((file) => deleteFile(db, file.ref.path)));
}

/** Erases the caller's personal data. HR requests, questions and sent messages stay, without a name. */
export const deleteAccount = definePublicCallable(z.null(), async (context) => {
  const { db, auth, token } = context;
  const caller = await authorizeAccountOwner(db, token);
  const employeeRef = getEmployeeRef(db, caller.id);

  await db.runTransaction(async (transaction) => {
    await assertNotLastAdmin(db, transaction, caller);
    transaction.update(employeeRef, {
      ...TOMBSTONE_FIELDS,
      updatedAt: FieldValue.serverTimestamp(),
    });
    transaction.delete(getAccountRef(db, caller.email));
  });

  await Promise.all([
    auth.deleteUser(caller.id),
    db.recursiveDelete(employeeRef.collection('private')),
    db.recursiveDelete(employeeRef.collection('notifications')),
    deleteDeviceTokens(db, caller.id),
    deleteGreetings(db, caller.id),
    deletePhotos(db, caller.id),
    leaveAllGroups(context, caller.id),
  ]);
});

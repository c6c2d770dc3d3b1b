import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseDocuments, parseOptionalDocument } from '@domain/documents';
import { deriveId } from '@domain/ids';

import type { Services } from '../shared/services';

/** `accounts/{id}`: the uid that the server issued for a verified address. */
const accountSchema = z.object({ uid: z.string(), email: z.string() });

export function getAccountRef(db: Firestore, email: string) {
  return db.collection('accounts').doc(deriveId('account', email));
}

export async function findVerifiedEmail(db: Firestore, uid: string): Promise<string | undefined> {
  const snapshot = await db.collection('accounts').where('uid', '==', uid).limit(1).get();
  return parseDocuments(accountSchema, snapshot)[0]?.email;
}

/**
 * Returns the uid of a verified address, and creates its Auth user if needed. Anyone holding the
 * public API key can create an Auth user for any address, so a user with another uid is deleted:
 * reusing that uid would give its creator's tokens the employee's claims.
 */
export async function ensureAuthUser({ db, auth }: Services, email: string): Promise<string> {
  const uid = await db.runTransaction(async (transaction) => {
    const accountRef = getAccountRef(db, email);
    const account = parseOptionalDocument(accountSchema, await transaction.get(accountRef));
    if (account) return account.uid;
    const newUid = randomUUID();
    transaction.create(accountRef, { uid: newUid, email });
    return newUid;
  });

  const { users } = await auth.getUsers([{ uid }, { email }]);
  const foreignUser = users.find((user) => user.uid !== uid);
  if (foreignUser) await auth.deleteUser(foreignUser.uid);

  const ownUser = users.find((user) => user.uid === uid);
  if (!ownUser) await auth.createUser({ uid, email, emailVerified: true });
  else if (ownUser.email !== email) await auth.updateUser(uid, { email, emailVerified: true });
  return uid;
}

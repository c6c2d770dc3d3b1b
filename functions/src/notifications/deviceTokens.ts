import type { Firestore } from 'firebase-admin/firestore';

export function getDeviceTokensQuery(db: Firestore, employeeId: string) {
  return db.collection('deviceTokens').where('employeeId', '==', employeeId);
}

export async function deleteDeviceTokens(db: Firestore, employeeId: string): Promise<void> {
  const snapshot = await getDeviceTokensQuery(db, employeeId).get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}

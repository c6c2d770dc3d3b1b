import { millisecondsInWeek } from 'date-fns/constants';
import { FieldValue, type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';

import { deleteFile, type FileMetadata, fileMetadataSchema } from './fileStore';
import { createError } from '../shared/errors';

/** Returns the metadata of a complete file that was uploaded for `parent`; otherwise throws. */
async function requireUploadedFile(
  db: Firestore,
  transaction: Transaction,
  path: string,
  { purpose, parentId }: Pick<FileMetadata, 'purpose' | 'parentId'>,
): Promise<FileMetadata> {
  const file = parseOptionalDocument(fileMetadataSchema, await transaction.get(db.doc(path)));
  if (!file?.isComplete || file.purpose !== purpose || file.parentId !== parentId) {
    const message = `No uploaded file matches: path=${path}, purpose=${purpose}, parentId=${parentId}`;
    throw createError('failed-precondition', 'fileMissing', message);
  }
  return file;
}

export function markFileReferenced(db: Firestore, transaction: Transaction, path: string): void {
  transaction.update(db.doc(path), { unreferencedSince: null });
}

export function markFileUnreferenced(db: Firestore, transaction: Transaction, path: string): void {
  transaction.update(db.doc(path), { unreferencedSince: FieldValue.serverTimestamp() });
}

interface FileReplacement extends Pick<FileMetadata, 'purpose' | 'parentId'> {
  previousPath: string | null;
  newPath: string | null;
}

/**
 * Moves a parent's reference from `previousPath` to `newPath`. Returns the metadata of the newly
 * referenced file, if any. Call it after the transaction's other reads and before its other writes.
 */
export async function replaceFileReference(
  db: Firestore,
  transaction: Transaction,
  { previousPath, newPath, ...parent }: FileReplacement,
): Promise<FileMetadata | null> {
  if (newPath === previousPath) return null;
  const newFile = newPath ? await requireUploadedFile(db, transaction, newPath, parent) : null;
  if (newPath) markFileReferenced(db, transaction, newPath);
  if (previousPath) markFileUnreferenced(db, transaction, previousPath);
  return newFile;
}

/** Deletes each file, complete or not, that no document has referenced for 7 days. */
export async function deleteUnreferencedFiles(db: Firestore): Promise<void> {
  const cutoff = Timestamp.fromMillis(Date.now() - millisecondsInWeek);
  const snapshot = await db.collection('files').where('unreferencedSince', '<', cutoff).get();
  for (const file of snapshot.docs) await deleteFile(db, file.ref.path);
}

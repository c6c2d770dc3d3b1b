import { millisecondsInHour } from 'date-fns/constants';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseOptionalDocument } from '@domain/documents';
import { contentTypeSchema, FILE_MAX_UPLOADS_PER_HOUR, filePurposeSchema } from '@domain/files';

import { createPermissionError } from '../shared/errors';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';

const CHUNK_SIZE_BYTES = 900 * 1024;

const UPLOAD_LIMIT: RateLimit = {
  name: 'uploadFile',
  maxCallCount: FILE_MAX_UPLOADS_PER_HOUR,
  windowMs: millisecondsInHour,
  reason: 'rateLimited',
};

/** `files/{id}`. A file's relative URL is also this document's path. */
export const fileMetadataSchema = z.object({
  purpose: filePurposeSchema,
  parentId: z.string(),
  uploaderId: z.string(),
  name: z.string(),
  contentType: contentTypeSchema,
  sizeBytes: z.number(),
  isComplete: z.boolean(),
});
export type FileMetadata = z.infer<typeof fileMetadataSchema>;

export type NewFile = Omit<FileMetadata, 'sizeBytes' | 'isComplete'>;

/** Reserves `path` for the uploader. Returns false when a previous attempt already stored it. */
function reserveFile(db: Firestore, path: string, file: NewFile, sizeBytes: number) {
  return db.runTransaction(async (transaction) => {
    const existing = parseOptionalDocument(fileMetadataSchema, await transaction.get(db.doc(path)));
    if (existing && existing.uploaderId !== file.uploaderId) {
      throw createPermissionError(`File belongs to another uploader: path=${path}`);
    }
    if (existing?.isComplete) return false;

    await consumeRateLimit(db, transaction, UPLOAD_LIMIT, file.uploaderId);
    transaction.set(db.doc(path), {
      ...file,
      sizeBytes,
      isComplete: false,
      unreferencedSince: FieldValue.serverTimestamp(),
    });
    return true;
  });
}

export async function writeFile(db: Firestore, path: string, file: NewFile, content: Buffer) {
  if (!(await reserveFile(db, path, file, content.length))) return;

  // One write per chunk: a batch of all chunks would exceed Firestore's 10 MiB request limit.
  for (let offset = 0; offset < content.length; offset += CHUNK_SIZE_BYTES) {
    const bytes = content.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await db.doc(`${path}/chunks/${offset}`).set({ offset, bytes });
  }
  await db.doc(path).update({ isComplete: true });
}

export async function readFileContent(db: Firestore, path: string, file: FileMetadata) {
  const snapshot = await db.collection(`${path}/chunks`).orderBy('offset').get();
  const chunks = snapshot.docs.map((chunk) => chunk.get('bytes') as Buffer);
  return Buffer.concat(chunks, file.sizeBytes);
}

export function deleteFile(db: Firestore, path: string): Promise<void> {
  return db.recursiveDelete(db.doc(path));
}

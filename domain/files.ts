import { z } from 'zod';

import { createLineSchema, idSchema, newIdSchema } from './fields';

export type FileErrorReason =
  'fileTooLarge' | 'fileNotPdf' | 'fileNotImage' | 'fileTypeUnsupported' | 'fileMissing';

export const FILE_MAX_SIZE_MB = 10;
export const FILE_MAX_SIZE_BYTES = FILE_MAX_SIZE_MB * 1024 * 1024;
export const FILE_NAME_MAX_LENGTH = 255;
export const FILE_MAX_UPLOADS_PER_HOUR = 100;

const FILE_PATH_PREFIX = 'files/';

/** The parent of a file is an employee (photo), post (cover), request (document) or chat (attachment). */
export const filePurposeSchema = z.enum(['photo', 'cover', 'document', 'attachment']);
export type FilePurpose = z.infer<typeof filePurposeSchema>;

export const contentTypeSchema = z.enum(['image/jpeg', 'image/png', 'application/pdf']);
export type ContentType = z.infer<typeof contentTypeSchema>;

/** The value of `photoUrl`, `coverUrl` and `documentUrl`: relative to the functions' address. */
export const filePathSchema = z.templateLiteral([FILE_PATH_PREFIX, idSchema]).transform(String);

export function getFilePath(fileId: string): string {
  return FILE_PATH_PREFIX + fileId;
}

export const uploadTargetSchema = z.object({
  fileId: newIdSchema,
  purpose: filePurposeSchema,
  parentId: idSchema,
  name: createLineSchema(FILE_NAME_MAX_LENGTH),
});
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

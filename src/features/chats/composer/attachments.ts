import { z } from 'zod';

import { getErrorReason, reportError } from '@/shared/errors';
import { pickImage, pickPdf } from '@/shared/files';
import { getServices } from '@/shared/services';
import { DomainError } from '@domain/errors';
import { type Attachment, attachmentSchema } from '@domain/messages';

const PHOTO_MAX_DIMENSION = 2048;

export const pickedFileSchema = z.object({
  attachment: attachmentSchema,
  storedFilePath: z.string(),
});
export type PickedFile = z.infer<typeof pickedFileSchema>;

/** A chat takes photos too, so its refusal names both types and the size limit. */
function throwUnsupportedType(error: unknown): never {
  if (getErrorReason(error) !== 'fileNotPdf') throw error;
  throw new DomainError('fileTypeUnsupported', 'The picked document is not a PDF');
}

/** Opens the system's picker and copies the file to storage that survives a restart. Returns null on cancel. */
export async function pickAttachment(kind: Attachment['kind']): Promise<PickedFile | null> {
  const file =
    kind === 'photo'
      ? await pickImage({ maxDimension: PHOTO_MAX_DIMENSION })
      : await pickPdf().catch(throwUnsupportedType);
  if (!file) return null;
  return {
    attachment: attachmentSchema.parse({ ...file, kind }),
    storedFilePath: await getServices().files.storeFile(file.uri),
  };
}

export function deleteStoredFile(storedFilePath: string | null | undefined): void {
  if (storedFilePath) getServices().files.deleteStoredFile(storedFilePath).catch(reportError);
}

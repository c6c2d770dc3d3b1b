import { z } from 'zod';

import { filePathSchema } from './files';

/** Null removes the photo. */
export const setPhotoSchema = z.object({ photoUrl: filePathSchema.nullable() });
export type SetPhotoInput = z.infer<typeof setPhotoSchema>;

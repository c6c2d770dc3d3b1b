import { v5 as createUuidV5 } from 'uuid';

// Part of the stored format: another namespace would change every derived id.
const ID_NAMESPACE = '7b1f6c1e-52a4-4d0b-9c57-3e8a1d2f6b90';

/** Returns the UUID v5 of `parts`, for a document that must be unique for them. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(parts.join(':'), ID_NAMESPACE);
}

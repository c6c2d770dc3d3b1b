import type { z } from 'zod';

/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

export function parseDocument<T>(schema: z.ZodType<T>, snapshot: Snapshot): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns null when the document does not exist. */
export function parseOptionalDocument<T>(schema: z.ZodType<T>, snapshot: Snapshot): T | null {
  return snapshot.data() ? parseDocument(schema, snapshot) : null;
}

export function parseDocuments<T>(schema: z.ZodType<T>, snapshot: { docs: Snapshot[] }): T[] {
  return snapshot.docs.map((document) => parseDocument(schema, document));
}

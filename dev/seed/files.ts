import { randomUUID } from 'node:crypto';

import { Resvg } from '@resvg/resvg-js';

import { getFilePath } from '@domain/files';
import { type NewFile, writeFile } from '@functions/files/fileStore';

import type { AdminServices } from '../adminServices';

/** Stores a file that a document references, and returns its path. */
export async function seedFile(
  { db }: AdminServices,
  file: NewFile,
  content: Buffer,
): Promise<string> {
  const path = getFilePath(randomUUID());
  await writeFile(db, path, file, content);
  await db.doc(path).update({ unreferencedSince: null });
  return path;
}

export function renderPng(svg: string): Buffer {
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

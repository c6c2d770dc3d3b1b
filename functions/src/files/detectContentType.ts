import { type ContentType, contentTypeSchema } from '@domain/files';

const SIGNATURES: Record<ContentType, Buffer> = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
  'application/pdf': Buffer.from('%PDF-'),
};

/** Returns the supported type whose signature starts `content`. The declared type is not trusted. */
export function detectContentType(content: Buffer): ContentType | undefined {
  return contentTypeSchema.options.find((contentType) => {
    const signature = SIGNATURES[contentType];
    return content.subarray(0, signature.length).equals(signature);
  });
}

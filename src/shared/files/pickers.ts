import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/adapters/types';
import { DomainError } from '@domain/errors';
import { FILE_MAX_SIZE_BYTES } from '@domain/files';

const JPEG_QUALITY = 0.8;
const PDF_CONTENT_TYPE = 'application/pdf';

interface PickImageOptions {
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
  /** Shows the system's square crop step. */
  isSquare?: boolean;
}

/** Returns a resized JPEG, or null on cancel. Encoding it anew drops its EXIF data, location included. */
export async function pickImage({
  maxDimension,
  isSquare = false,
}: PickImageOptions): Promise<(LocalFile & { width: number; height: number }) | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxDimension) {
    context.resize(asset.width > asset.height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await context.renderAsync().catch(() => {
    throw new DomainError('fileNotImage', `Image decoding failed: mimeType=${asset.mimeType}`);
  });
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, width, height, name: 'photo.jpg', contentType: 'image/jpeg' };
}

/** Returns null on cancel. Throws for another type or a file over the size limit. */
export async function pickPdf(): Promise<(LocalFile & { sizeBytes: number }) | null> {
  const { assets } = await getDocumentAsync({ type: PDF_CONTENT_TYPE, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const { uri, name, mimeType, size: sizeBytes = 0 } = asset;
  if (mimeType !== PDF_CONTENT_TYPE) {
    throw new DomainError('fileNotPdf', `Unsupported type: mimeType=${mimeType}`);
  }
  if (sizeBytes > FILE_MAX_SIZE_BYTES) {
    throw new DomainError('fileTooLarge', `File is too large: sizeBytes=${sizeBytes}`);
  }
  // iOS returns decomposed names, in which "й" is two code points.
  return { uri, name: name.normalize(), sizeBytes, contentType: PDF_CONTENT_TYPE };
}

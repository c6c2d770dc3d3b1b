import { randomUUID } from 'expo-crypto';

import type { LocalFile, TransferRequest } from '@/adapters/types';
import { DomainError, type ErrorReason } from '@domain/errors';
import { getFilePath, type UploadTarget } from '@domain/files';

import { addAccountCleanupTask, getAccountSignal } from '../accountScope';
import { getErrorReason } from '../errors';
import { assertOnline } from '../network';
import { getServices } from '../services';

type ProgressCallback = TransferRequest['onProgress'];

interface UploadOptions extends Pick<UploadTarget, 'purpose' | 'parentId'> {
  /** Pass the same id to each attempt, so that a retry stores one file. */
  fileId?: string;
  onProgress: ProgressCallback;
}

const REASON_BY_HTTP_STATUS: Record<number, ErrorReason> = {
  401: 'permissionDenied',
  403: 'permissionDenied',
  404: 'fileMissing',
  413: 'fileTooLarge',
  429: 'rateLimited',
};

addAccountCleanupTask(() => getServices().files.deleteAllFiles());

export function getFileUrl(path: string): string {
  return `${getServices().functionsUrl}/${path}`;
}

async function getAuthorizationHeader() {
  assertOnline();
  const { auth } = getServices();
  await auth.authStateReady();
  return { Authorization: `Bearer ${await auth.currentUser?.getIdToken()}` };
}

/** Drops the transport's error, whose message can hold the file's name. */
function throwTransferError(): never {
  throw new DomainError('unreachable', 'File transfer failed without an HTTP response');
}

function createHttpError(status: number, reason = REASON_BY_HTTP_STATUS[status] ?? 'unreachable') {
  return new DomainError(reason, `File transfer failed: status=${status}`);
}

/** Returns the uploaded file's path, to be stored in the document that it belongs to. */
export async function uploadFile(
  file: LocalFile,
  { fileId = randomUUID(), purpose, parentId, onProgress }: UploadOptions,
): Promise<string> {
  const path = getFilePath(fileId);
  const query = new URLSearchParams({ purpose, parentId, name: file.name });
  const headers = { ...(await getAuthorizationHeader()), 'Content-Type': file.contentType };

  const { status, body } = await getServices()
    .files.uploadFile(
      { url: `${getFileUrl(path)}?${query.toString()}`, headers, onProgress },
      file.uri,
    )
    .catch(throwTransferError);
  if (status === 400) {
    throw createHttpError(status, getErrorReason((JSON.parse(body) as { error: unknown }).error));
  }
  if (status !== 200) throw createHttpError(status);
  return path;
}

/** Downloads a file and opens the system's sheet for viewing, saving or sharing it. */
export async function openRemoteFile(
  { path, name, contentType }: Omit<LocalFile, 'uri'> & { path: string },
  onProgress: ProgressCallback,
): Promise<void> {
  const { files } = getServices();
  const accountSignal = getAccountSignal();
  const request = { url: getFileUrl(path), headers: await getAuthorizationHeader(), onProgress };

  const { status, uri } = await files.downloadFile(request, name).catch(throwTransferError);
  if (status !== 200) throw createHttpError(status);
  if (!accountSignal.aborted) await files.openFile({ uri, name, contentType });
}

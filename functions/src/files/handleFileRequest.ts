import { basename } from 'node:path/posix';

import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/https';

import { accessClaimsSchema, hasRole } from '@domain/access';
import { parseOptionalDocument } from '@domain/documents';
import { idSchema } from '@domain/fields';
import {
  type ContentType,
  FILE_MAX_SIZE_BYTES,
  getFilePath,
  uploadTargetSchema,
} from '@domain/files';

import { detectContentType } from './detectContentType';
import { FILE_POLICIES, type FileAccessRequest } from './filePolicies';
import { fileMetadataSchema, readFileContent, writeFile } from './fileStore';
import { authorizeCaller } from '../shared/authorization';
import {
  createError,
  createNotFoundError,
  createPermissionError,
  parseInput,
} from '../shared/errors';
import type { Services } from '../shared/services';

type Response = Parameters<HttpsFunction>[1];
type FileCaller = Pick<FileAccessRequest, 'db' | 'callerId' | 'hasRole'>;

async function authenticateCaller({ db, auth }: Services, request: Request): Promise<FileCaller> {
  const encodedToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await auth.verifyIdToken(encodedToken).catch(() => {
    throw createError('unauthenticated', 'permissionDenied', 'Bearer token is missing or invalid');
  });
  const caller = await authorizeCaller(db, token, 'employee');
  const claims = accessClaimsSchema.parse(token);
  return { db, callerId: caller.id, hasRole: (role) => hasRole(claims, caller, role) };
}

async function uploadFile(caller: FileCaller, request: Request, response: Response) {
  const { fileId, ...target } = parseInput(uploadTargetSchema, {
    ...request.query,
    fileId: basename(request.path),
  });
  const path = getFilePath(fileId);
  const policy = FILE_POLICIES[target.purpose];
  if (!(await policy.canUpload({ ...caller, path, parentId: target.parentId }))) {
    throw createPermissionError(`Upload denied: purpose=${target.purpose}`);
  }

  // rawBody is undefined when the request has no body or no Content-Type header.
  const content = Buffer.isBuffer(request.rawBody) ? request.rawBody : Buffer.alloc(0);
  if (content.length > FILE_MAX_SIZE_BYTES) {
    const message = `File is too large: sizeBytes=${content.length}, max=${FILE_MAX_SIZE_BYTES}`;
    throw createError('invalid-argument', 'fileTooLarge', message);
  }
  const contentType = detectContentType(content);
  if (!contentType || !policy.contentTypes.includes(contentType)) {
    const message = `File signature is not one of: ${policy.contentTypes.join(', ')}`;
    throw createError('invalid-argument', policy.wrongTypeReason, message);
  }

  await writeFile(
    caller.db,
    path,
    { ...target, contentType, uploaderId: caller.callerId },
    content,
  );
  response.json({ path });
}

/** A PDF must stay out of the system's HTTP cache, which sign-out does not clear. */
function getCacheControl(contentType: ContentType): string {
  return contentType === 'application/pdf' ? 'private, no-store' : 'private, max-age=3600';
}

async function downloadFile(caller: FileCaller, request: Request, response: Response) {
  const path = getFilePath(parseInput(idSchema, basename(request.path)));
  const file = parseOptionalDocument(fileMetadataSchema, await caller.db.doc(path).get());
  if (!file?.isComplete) throw createNotFoundError(path);
  if (
    !(await FILE_POLICIES[file.purpose].canDownload({ ...caller, path, parentId: file.parentId }))
  ) {
    throw createPermissionError(`Download denied: path=${path}`);
  }

  // One buffer: Cloud Functions ends a streamed response at 10 MB.
  const content = await readFileContent(caller.db, path, file);
  response
    .attachment(file.name)
    .type(file.contentType)
    .vary('Authorization')
    .set({
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': getCacheControl(file.contentType),
    })
    .send(content);
}

/** Serves `GET /files/{id}` and `PUT /files/{id}?purpose=&parentId=&name=`. */
export async function handleFileRequest(services: Services, request: Request, response: Response) {
  try {
    const caller = await authenticateCaller(services, request);
    if (request.method === 'GET') await downloadFile(caller, request, response);
    else if (request.method === 'PUT') await uploadFile(caller, request, response);
    else response.set('Allow', 'GET, PUT').sendStatus(405);
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
}

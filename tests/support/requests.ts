import { randomUUID } from 'node:crypto';

import { parseDocument } from '@domain/documents';
import type { Employee } from '@domain/employees';
import { getFilePath } from '@domain/files';
import { requestSchema, type UpdateRequestInput } from '@domain/requests';
import { writeFile } from '@functions/files/fileStore';
import { submitRequest } from '@functions/requests/submitRequest';
import { updateRequest } from '@functions/requests/updateRequest';

import { db } from './backend';
import { callFunction } from './callFunction';
import { createCertificatePdf } from '../../dev/seed/certificatePdf';

export const TEST_PDF = createCertificatePdf('Income certificate', ['Valid for 30 days.']);
export const TEST_PDF_NAME = 'Справка о доходах.pdf';

export function createCertificateInput(payload: object = {}) {
  return {
    requestId: randomUUID(),
    type: 'certificate',
    payload: { kind: 'income', copyCount: 2, delivery: 'paper', comment: '', ...payload },
  };
}

/** Submits a request for an income certificate and returns its id. */
export async function createTestRequest(owner: Employee, payload?: object): Promise<string> {
  const input = createCertificateInput(payload);
  await callFunction(submitRequest, owner, input);
  return input.requestId;
}

export async function readRequest(requestId: string) {
  return parseDocument(requestSchema, await db.doc(`requests/${requestId}`).get());
}

/** Calls `updateRequest`, by default with the request's current status and revision. */
export async function updateTestRequest(
  officer: Employee,
  requestId: string,
  update: Partial<UpdateRequestInput>,
) {
  const { status, revision: expectedRevision } = await readRequest(requestId);
  const defaults = { requestId, expectedRevision, status, comment: '', documentUrl: null };
  await callFunction(updateRequest, officer, { ...defaults, ...update });
}

/** Stores `TEST_PDF` as an upload for the request and returns its path. */
export async function uploadTestDocument(officer: Employee, requestId: string): Promise<string> {
  const path = getFilePath(randomUUID());
  const file = { parentId: requestId, uploaderId: officer.id, name: TEST_PDF_NAME };
  await writeFile(
    db,
    path,
    { ...file, purpose: 'document', contentType: 'application/pdf' },
    TEST_PDF,
  );
  return path;
}

import { randomBytes, randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { FILE_MAX_SIZE_BYTES, FILE_MAX_UPLOADS_PER_HOUR } from '@domain/files';
import { deleteUnreferencedFiles } from '@functions/files/fileReferences';
import { db, readCollection } from '@tests/support/backend';
import { matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { type FunctionsServer, startFunctionsServer } from '@tests/support/functionsServer';
import { fetchIdToken } from '@tests/support/idToken';

import { getPastTimestamp } from '../../dev/seed/time';

const PDF = Buffer.from('%PDF-1.7 content');
const JPEG = Buffer.from('ffd8ffe0', 'hex');
const PARENT_ID = randomUUID();

let server: FunctionsServer;
let officer: TestEmployee;
let employee: TestEmployee;

async function uploadFile(
  caller: TestEmployee,
  {
    path = `files/${randomUUID()}`,
    content = PDF,
    purpose = 'document',
    parentId = PARENT_ID,
    name = 'Справка.pdf',
  } = {},
) {
  const query = new URLSearchParams({ purpose, parentId, name }).toString();
  const response = await fetch(`${server.address.functionsUrl}/${path}?${query}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${await fetchIdToken(caller)}`,
      'Content-Type': 'application/pdf',
    },
    body: content,
  });
  return { path, status: response.status, error: (await response.json()).error };
}

async function downloadFile(caller: TestEmployee | null, path: string) {
  const headers = caller ? { Authorization: `Bearer ${await fetchIdToken(caller)}` } : undefined;
  return fetch(`${server.address.functionsUrl}/${path}`, { headers });
}

async function attachDocument(content = PDF) {
  const { path } = await uploadFile(officer, { content });
  await db.doc(`requests/${PARENT_ID}`).set({ employeeId: employee.id, documentUrl: path });
  return path;
}

beforeAll(async () => {
  server = await startFunctionsServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  [officer, employee] = await Promise.all([
    createTestEmployee({ role: 'hr' }),
    createTestEmployee(),
  ]);
});

describe('uploading', () => {
  it('stores a file of the maximum size byte for byte', async () => {
    const content = Buffer.concat([PDF, randomBytes(FILE_MAX_SIZE_BYTES - PDF.length)]);

    const response = await downloadFile(employee, await attachDocument(content));

    expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('rejects one byte more', async () => {
    const { error } = await uploadFile(officer, {
      content: Buffer.concat([PDF], FILE_MAX_SIZE_BYTES + 1),
    });

    expect(error).toMatchObject(matchReason('fileTooLarge'));
  });

  it.each([
    ['an image', JPEG],
    ['an empty file', Buffer.alloc(0)],
  ])('rejects %s declared as a PDF', async (_description, content) => {
    expect((await uploadFile(officer, { content })).error).toMatchObject(matchReason('fileNotPdf'));
  });

  it.each(['photo', 'cover', 'document', 'attachment'])(
    "denies an employee a %s for another's parent",
    async (purpose) => {
      expect((await uploadFile(employee, { purpose })).status).toBe(403);
    },
  );

  it('keeps the first content when an upload is repeated', async () => {
    const path = await attachDocument();

    const { status } = await uploadFile(officer, { path, content: Buffer.from('%PDF-other') });

    expect(status).toBe(200);
    expect(await (await downloadFile(employee, path)).text()).toBe(PDF.toString());
  });

  it("denies reusing another uploader's file id", async () => {
    const path = await attachDocument();

    expect((await uploadFile(await createTestEmployee({ role: 'hr' }), { path })).status).toBe(403);
  });

  it('completes an interrupted upload on retry', async () => {
    const path = await attachDocument();
    await db.doc(path).update({ isComplete: false });
    await db.recursiveDelete(db.collection(`${path}/chunks`));

    await uploadFile(officer, { path });

    expect(await (await downloadFile(employee, path)).text()).toBe(PDF.toString());
  });

  it('rejects an upload over the hourly limit', async () => {
    const expiresAt = Timestamp.fromMillis(Date.now() + 60_000);
    await db
      .doc(`rateLimits/uploadFile-${officer.id}`)
      .set({ callCount: FILE_MAX_UPLOADS_PER_HOUR, expiresAt });

    expect((await uploadFile(officer)).status).toBe(429);
  });
});

describe('downloading', () => {
  it('serves a PDF with its Cyrillic name, nosniff and no caching', async () => {
    const { headers } = await downloadFile(employee, await attachDocument());

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringContaining(encodeURIComponent('Справка.pdf')),
      'x-content-type-options': 'nosniff',
      'cache-control': 'private, no-store',
    });
  });

  it('denies a document to a colleague with every role but HR', async () => {
    const colleague = await createTestEmployee({
      roles: ['employee', 'editor', 'manager', 'admin'],
    });

    expect((await downloadFile(colleague, await attachDocument())).status).toBe(403);
  });

  it('denies the owner a document that HR has replaced', async () => {
    const replacedPath = await attachDocument();
    await attachDocument();

    expect((await downloadFile(employee, replacedPath)).status).toBe(403);
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies an owner with %j',
    async (fields) => {
      await updateEmployee(employee, fields);

      expect((await downloadFile(employee, await attachDocument())).status).toBe(403);
    },
  );

  it('denies a signed-out caller', async () => {
    expect((await downloadFile(null, await attachDocument())).status).toBe(401);
  });

  it('does not serve an incomplete file', async () => {
    const path = await attachDocument();
    await db.doc(path).update({ isComplete: false });

    expect((await downloadFile(employee, path)).status).toBe(404);
  });

  it.each([
    [true, 200],
    [false, 403],
  ])(
    'answers an employee for the cover of a post with visible=%s with %i',
    async (visible, expectedStatus) => {
      const { path } = await uploadFile(await createTestEmployee({ role: 'editor' }), {
        purpose: 'cover',
        content: JPEG,
      });
      await db.doc(`posts/${PARENT_ID}`).set({ visible, coverUrl: path });

      expect((await downloadFile(employee, path)).status).toBe(expectedStatus);
    },
  );

  it('denies an attachment to its sender after they leave the chat', async () => {
    const memberRef = db.doc(`chats/${PARENT_ID}/members/${employee.id}`);
    await memberRef.set({});
    const { path } = await uploadFile(employee, { purpose: 'attachment' });
    const statusAsMember = (await downloadFile(employee, path)).status;

    await memberRef.delete();

    expect([statusAsMember, (await downloadFile(employee, path)).status]).toEqual([200, 403]);
  });
});

describe('deleteUnreferencedFiles', () => {
  it.each([
    ['deletes a file unreferenced for 8 days', getPastTimestamp({ days: 8 }), 0],
    ['keeps a file unreferenced for 6 days', getPastTimestamp({ days: 6 }), 1],
    ['keeps a referenced file', null, 1],
  ])('%s', async (_description, unreferencedSince, expectedChunkCount) => {
    const { path } = await uploadFile(officer);
    await db.doc(path).update({ unreferencedSince });

    await deleteUnreferencedFiles(db);

    expect(await readCollection(`${path}/chunks`)).toHaveLength(expectedChunkCount);
  });
});

import { readDocument } from '@tests/support/backend';
import { matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import {
  createTestRequest,
  readRequest,
  TEST_PDF,
  TEST_PDF_NAME,
  updateTestRequest,
  uploadTestDocument,
} from '@tests/support/requests';

let officer: TestEmployee;
let requestId: string;

beforeEach(async () => {
  officer = await createTestEmployee({ role: 'hr' });
  requestId = await createTestRequest(await createTestEmployee(), { delivery: 'scan' });
});

describe('the HR comment', () => {
  it('must not be blank for a rejection', async () => {
    const rejection = updateTestRequest(officer, requestId, { status: 'rejected', comment: ' \n' });

    await expect(rejection).rejects.toMatchObject(matchReason('rejectionCommentRequired'));
  });

  it('must be new for a rejection, although an earlier one is stored', async () => {
    await updateTestRequest(officer, requestId, { comment: 'Ready by Friday' });

    const rejection = updateTestRequest(officer, requestId, { status: 'rejected' });

    await expect(rejection).rejects.toMatchObject(matchReason('rejectionCommentRequired'));
  });

  it('stays when a later update has none', async () => {
    await updateTestRequest(officer, requestId, { status: 'rejected', comment: 'Not ours' });

    await updateTestRequest(officer, requestId, { comment: '' });

    expect((await readRequest(requestId)).hrComment).toBe('Not ours');
  });

  it('is not replaced by an officer who has not seen it', async () => {
    await updateTestRequest(await createTestEmployee({ role: 'hr' }), requestId, { comment: 'A' });

    const staleUpdate = updateTestRequest(officer, requestId, {
      comment: 'B',
      expectedRevision: 1,
    });

    await expect(staleUpdate).rejects.toMatchObject(matchReason('requestChanged'));
  });
});

describe('the document', () => {
  it('is required before a scan is ready', async () => {
    await expect(updateTestRequest(officer, requestId, { status: 'ready' })).rejects.toMatchObject(
      matchReason('documentRequired'),
    );
  });

  it('is stored with its Cyrillic name and its size', async () => {
    const documentUrl = await uploadTestDocument(officer, requestId);

    await updateTestRequest(officer, requestId, { status: 'ready', documentUrl });

    expect(await readRequest(requestId)).toMatchObject({
      documentUrl,
      documentInfo: { name: TEST_PDF_NAME, sizeBytes: TEST_PDF.length },
    });
  });

  it('releases the file that it replaces', async () => {
    const oldPath = await uploadTestDocument(officer, requestId);
    const newPath = await uploadTestDocument(officer, requestId);
    await updateTestRequest(officer, requestId, { status: 'ready', documentUrl: oldPath });

    await updateTestRequest(officer, requestId, { documentUrl: newPath });

    expect(await readDocument(oldPath)).toMatchObject({ unreferencedSince: expect.anything() });
    expect(await readDocument(newPath)).toMatchObject({ unreferencedSince: null });
  });

  it('cannot be a file uploaded for another request', async () => {
    const documentUrl = await uploadTestDocument(officer, await createTestRequest(officer));

    await expect(updateTestRequest(officer, requestId, { documentUrl })).rejects.toMatchObject(
      matchReason('fileMissing'),
    );
  });
});

import { randomUUID } from 'node:crypto';

import { REQUEST_MAX_SUBMITS_PER_DAY } from '@domain/requests';
import { submitRequest } from '@functions/requests/submitRequest';
import { db, readCollection } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { createCertificateInput, createTestRequest, readRequest } from '@tests/support/requests';

let owner: TestEmployee;

beforeEach(async () => {
  owner = await createTestEmployee();
});

function createInsuranceInput(programId: string) {
  const relatives = [{ fullName: 'Lily Clarke', birthDate: '08.11.2019' }];
  return { requestId: randomUUID(), type: 'insurance', payload: { programId, relatives } };
}

describe('submitRequest', () => {
  it('stores a submitted request of the caller, whatever the input claims', async () => {
    const input = { ...createCertificateInput(), status: 'ready', employeeId: randomUUID() };

    await callFunction(submitRequest, owner, input);

    expect(await readRequest(input.requestId)).toMatchObject({
      employeeId: owner.id,
      status: 'submitted',
      payload: input.payload,
    });
  });

  it('records the submission as the first event', async () => {
    const requestId = await createTestRequest(owner);

    expect(await readCollection(`requests/${requestId}/events`)).toMatchObject([
      { sequenceNumber: 0, fromStatus: null, toStatus: 'submitted', actorId: owner.id },
    ]);
  });

  it('creates one request for parallel retries', async () => {
    const input = createInsuranceInput('family');

    await Promise.all([1, 2].map(() => callFunction(submitRequest, owner, input)));

    expect(await readCollection('requests')).toHaveLength(1);
    expect(await readCollection(`requests/${input.requestId}/events`)).toHaveLength(1);
  });

  it('refuses a retry whose payload was edited', async () => {
    const requestId = await createTestRequest(owner);
    const editedInput = { ...createCertificateInput({ copyCount: 5 }), requestId };

    await expect(callFunction(submitRequest, owner, editedInput)).rejects.toMatchObject(
      matchReason('requestAlreadySubmitted'),
    );
  });

  it("refuses the id of another employee's request", async () => {
    const input = createCertificateInput();
    await callFunction(submitRequest, await createTestEmployee(), input);

    await expect(callFunction(submitRequest, owner, input)).rejects.toMatchObject(
      matchReason('permissionDenied'),
    );
  });

  it('keeps the name of a program that is removed later', async () => {
    const input = createInsuranceInput('family');
    await callFunction(submitRequest, owner, input);

    await db.doc('config/company').update({ insurancePrograms: [] });

    expect((await readRequest(input.requestId)).payload).toMatchObject({
      programName: { en: 'Family', ru: 'Семья' },
    });
  });

  it('refuses a program that the company does not offer', async () => {
    const submission = callFunction(submitRequest, owner, createInsuranceInput('platinum'));

    await expect(submission).rejects.toMatchObject(matchReason('programUnavailable'));
  });

  it('refuses a request past the daily limit', async () => {
    for (let count = 0; count < REQUEST_MAX_SUBMITS_PER_DAY; count++)
      await createTestRequest(owner);

    await expect(createTestRequest(owner)).rejects.toMatchObject(matchReason('rateLimited'));
  });
});

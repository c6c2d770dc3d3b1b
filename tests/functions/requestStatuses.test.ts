import { type RequestStatus, requestStatusSchema } from '@domain/requests';
import { cancelRequest } from '@functions/requests/cancelRequest';
import { db, pushGateway, readCollection } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { createTestRequest, readRequest, updateTestRequest } from '@tests/support/requests';

const REACHABLE_STATUSES: Record<RequestStatus, RequestStatus[]> = {
  submitted: ['in_progress', 'ready', 'rejected', 'cancelled'],
  in_progress: ['ready', 'rejected'],
  ready: [],
  rejected: [],
  cancelled: [],
};

const STATUSES = requestStatusSchema.options;
const PAIRS = STATUSES.flatMap((from) =>
  STATUSES.filter((to) => to !== from).map((to) => ({ from, to })),
);
const LEGAL_PAIRS = PAIRS.filter(({ from, to }) => REACHABLE_STATUSES[from].includes(to));
const ILLEGAL_PAIRS = PAIRS.filter((pair) => !LEGAL_PAIRS.includes(pair));

let owner: TestEmployee;
let officer: TestEmployee;
let requestId: string;

beforeEach(async () => {
  [owner, officer] = await Promise.all([createTestEmployee(), createTestEmployee({ role: 'hr' })]);
  requestId = await createTestRequest(owner);
});

function changeStatus(status: RequestStatus) {
  return status === 'cancelled'
    ? callFunction(cancelRequest, owner, { requestId })
    : updateTestRequest(officer, requestId, { status, comment: 'Room 214' });
}

async function readHistory(): Promise<RequestStatus[]> {
  const events = await db
    .collection(`requests/${requestId}/events`)
    .orderBy('sequenceNumber')
    .get();
  return events.docs.map((event) => event.get('toStatus'));
}

async function countSuccesses(calls: Promise<unknown>[]) {
  return (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;
}

describe('a status change', () => {
  it.each(LEGAL_PAIRS)('moves $from to $to', async ({ from, to }) => {
    await changeStatus(from);

    await changeStatus(to);

    expect((await readRequest(requestId)).status).toBe(to);
    expect((await readHistory()).at(-1)).toBe(to);
  });

  it.each(ILLEGAL_PAIRS)('refuses $from to $to', async ({ from, to }) => {
    await changeStatus(from);

    await expect(changeStatus(to)).rejects.toMatchObject(matchReason('requestChanged'));
    expect((await readRequest(requestId)).status).toBe(from);
  });

  it.each(STATUSES)('adds no event when %s is repeated', async (status) => {
    await changeStatus(status);
    const history = await readHistory();

    await changeStatus(status);

    expect(await readHistory()).toEqual(history);
  });

  it.each(['ready', 'rejected'] as const)('reaches %s through in_progress', async (status) => {
    await changeStatus(status);

    expect(await readHistory()).toEqual(['submitted', 'in_progress', status]);
  });

  it('pushes each step to the owner, in order', async () => {
    await changeStatus('ready');

    expect(pushGateway.sentPushes).toMatchObject([
      { employeeId: owner.id, payload: { type: 'requestInProgress', targetId: requestId } },
      { employeeId: owner.id, payload: { type: 'requestReady', targetId: requestId } },
    ]);
  });

  it("leaves the last step in the owner's inbox", async () => {
    await changeStatus('rejected');

    expect(await readCollection(`employees/${owner.id}/notifications`)).toMatchObject([
      { type: 'requestRejected', targetId: requestId },
    ]);
  });

  it('assigns the request to the officer', async () => {
    await changeStatus('in_progress');

    expect((await readRequest(requestId)).assigneeId).toBe(officer.id);
  });

  it('notifies once when it is retried after a lost response', async () => {
    const update = { status: 'in_progress', expectedRevision: 1 } as const;
    await updateTestRequest(officer, requestId, update);

    await updateTestRequest(officer, requestId, update);

    expect(pushGateway.sentPushes).toHaveLength(1);
  });
});

describe('cancelRequest', () => {
  it('refuses an HR officer', async () => {
    await expect(callFunction(cancelRequest, officer, { requestId })).rejects.toMatchObject(
      matchReason('permissionDenied'),
    );
  });
});

describe('simultaneous changes', () => {
  it('lets one of two officers take the request', async () => {
    const officers = [officer, await createTestEmployee({ role: 'hr' })];

    const calls = officers.map((caller) =>
      updateTestRequest(caller, requestId, { status: 'in_progress', expectedRevision: 1 }),
    );

    expect(await countSuccesses(calls)).toBe(1);
    expect(await readHistory()).toEqual(['submitted', 'in_progress']);
  });

  it('applies either the cancellation or the officer’s change', async () => {
    const calls = [changeStatus('cancelled'), changeStatus('in_progress')];

    expect(await countSuccesses(calls)).toBe(1);
    expect(await readHistory()).toEqual(['submitted', (await readRequest(requestId)).status]);
  });
});

import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createTestMessage } from '@tests/support/messages';

import {
  createMessageQueue,
  MAX_ATTEMPT_COUNT,
  QUEUE_MAX_LENGTH,
  type QueueState,
} from './createMessageQueue';

const ATTEMPT_DURATION_MS = 100;
/** Longer than three attempts with their delays, and shorter than a sent entry is retained. */
const SETTLE_DURATION_MS = 10_000;

type Outcome = 'success' | 'requestLost' | 'acknowledgementLost' | 'refused';

/** A server that stores each message once. Attempts take `outcomes` in turn, and succeed after them. */
function createBackend(outcomes: Outcome[] = []) {
  return { isOnline: true, outcomes: [...outcomes], attemptCount: 0, storedIds: [] as string[] };
}

function startQueue(
  backend: ReturnType<typeof createBackend>,
  state: QueueState = { entries: [] },
) {
  const store = createStore(() => state);
  const onRemoval = jest.fn();
  const queue = createMessageQueue({
    store,
    isOnline: () => backend.isOnline,
    async sendEntry({ message }) {
      backend.attemptCount++;
      const outcome = backend.outcomes.shift() ?? 'success';
      const isCommitted = outcome === 'success' || outcome === 'acknowledgementLost';
      if (isCommitted && !backend.storedIds.includes(message.id))
        backend.storedIds.push(message.id);
      await new Promise((resolve) => setTimeout(resolve, ATTEMPT_DURATION_MS));
      if (outcome !== 'success') throw new Error(outcome);
    },
    isPermanentError: (error) => (error as Error).message === 'refused',
    onFailure: jest.fn(),
    onRemoval,
  });
  queue.resumeSending();

  return {
    ...queue,
    store,
    onRemoval,
    getStatuses: () => store.getState().entries.map((entry) => entry.status),
    enqueueIds(ids: string[], chatId = 'chat') {
      for (const id of ids) {
        queue.enqueueMessage({
          chatId,
          peerId: null,
          storedFilePath: null,
          message: createTestMessage({ id }),
        });
      }
    },
  };
}

function createLostRequests(count = MAX_ATTEMPT_COUNT) {
  return Array<Outcome>(count).fill('requestLost');
}

function runAttempts() {
  return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it("stores A, B, C once each and in order when A's acknowledgement is lost", async () => {
    const backend = { ...createBackend(['acknowledgementLost']), isOnline: false };
    const queue = startQueue(backend);
    queue.enqueueIds(['A', 'B', 'C']);

    backend.isOnline = true;
    queue.resumeSending();
    await runAttempts();

    expect(backend.storedIds).toEqual(['A', 'B', 'C']);
    expect(queue.getStatuses()).toEqual(['sent', 'sent', 'sent']);
  });

  it('makes no attempt offline', async () => {
    const backend = { ...createBackend(), isOnline: false };

    startQueue(backend).enqueueIds(['A']);
    await runAttempts();

    expect(backend.attemptCount).toBe(0);
  });

  it('does not count an attempt during which the device went offline', async () => {
    const backend = createBackend(['requestLost']);
    const queue = startQueue(backend);
    queue.enqueueIds(['A']);

    backend.isOnline = false;
    await runAttempts();

    expect(queue.getUnsentEntries()).toMatchObject([{ status: 'pending', attemptCount: 0 }]);
  });

  it('refuses a message when it is full', () => {
    const queue = startQueue({ ...createBackend(), isOnline: false });
    queue.enqueueIds(Array.from({ length: QUEUE_MAX_LENGTH }, (_, index) => String(index)));

    expect(() => queue.enqueueIds(['A'])).toThrow(
      expect.objectContaining({ reason: 'messageQueueFull' }),
    );
  });

  it('neither sends nor stores anything after its store is cleared', async () => {
    const backend = createBackend(['requestLost']);
    const queue = startQueue(backend);
    queue.enqueueIds(['A', 'B']);

    queue.store.setState({ entries: [] });
    await runAttempts();

    expect(backend.storedIds).toEqual([]);
    expect(queue.getStatuses()).toEqual([]);
  });
});

describe('a failed message', () => {
  async function createFailedMessage() {
    const backend = createBackend(createLostRequests());
    const queue = startQueue(backend);
    queue.enqueueIds(['A', 'B']);
    await runAttempts();
    return { backend, queue };
  }

  it('has had three attempts and holds the later messages of its chat', async () => {
    const { backend, queue } = await createFailedMessage();

    expect(backend.attemptCount).toBe(3);
    expect(queue.getStatuses()).toEqual(['failed', 'pending']);
  });

  it('has had one attempt after a permanent error', async () => {
    const queue = startQueue(createBackend(['refused']));

    queue.enqueueIds(['A']);
    await runAttempts();

    expect(queue.getUnsentEntries()).toMatchObject([{ status: 'failed', attemptCount: 1 }]);
  });

  it('does not hold another chat', async () => {
    const { backend, queue } = await createFailedMessage();

    queue.enqueueIds(['C'], 'otherChat');
    await runAttempts();

    expect(backend.storedIds).toEqual(['C']);
  });

  it('is sent first on retry', async () => {
    const { backend, queue } = await createFailedMessage();

    queue.retryMessage('A');
    await runAttempts();

    expect(backend.storedIds).toEqual(['A', 'B']);
  });

  it('releases the later messages when it is removed', async () => {
    const { backend, queue } = await createFailedMessage();

    queue.removeMessage('A');
    await runAttempts();

    expect(backend.storedIds).toEqual(['B']);
  });

  it('becomes sent when a listener reports its late commit', async () => {
    const { queue } = await createFailedMessage();

    queue.markSent(['A']);
    await runAttempts();

    expect(queue.getStatuses()).toEqual(['sent', 'sent']);
  });
});

describe('a sent entry', () => {
  it('is removed with the earlier ones of its chat when it is the last message', async () => {
    const queue = startQueue(createBackend());
    queue.enqueueIds(['X'], 'otherChat');
    queue.enqueueIds(['A', 'B', 'C']);
    await runAttempts();

    queue.confirmLastMessage('chat', 'B');

    expect(queue.store.getState().entries.map(({ message }) => message.id)).toEqual(['X', 'C']);
  });

  it('is removed after a timeout when the chat list never reports it', async () => {
    const queue = startQueue(createBackend());
    queue.enqueueIds(['A']);

    await jest.runAllTimersAsync();

    expect(queue.getStatuses()).toEqual([]);
    expect(queue.onRemoval).toHaveBeenCalledTimes(1);
  });
});

describe('any sequence of faults, disconnections and restarts', () => {
  const CHAT_IDS = ['first', 'second'] as const;
  const anyOutcomes = fc.array(
    fc.constantFrom<Outcome>('success', 'requestLost', 'acknowledgementLost'),
    { maxLength: 30, size: 'max' },
  );
  const anySteps = fc.array(
    fc.record({
      action: fc.constantFrom('send', 'send', 'toggleConnection', 'restart'),
      chatId: fc.constantFrom(...CHAT_IDS),
      delayMs: fc.constantFrom(0, ATTEMPT_DURATION_MS, 1500, SETTLE_DURATION_MS),
    }),
    { maxLength: 25, size: 'max' },
  );

  it("stores every message, in its chat's order", async () => {
    const property = fc.asyncProperty(anyOutcomes, anySteps, async (outcomes, steps) => {
      const backend = createBackend(outcomes);
      let queue = startQueue(backend);
      const expectedIds: string[] = [];

      for (const [index, { action, chatId, delayMs }] of steps.entries()) {
        if (action === 'send') {
          expectedIds.push(`${chatId}-${index}`);
          queue.enqueueIds([`${chatId}-${index}`], chatId);
        } else if (action === 'toggleConnection') {
          backend.isOnline = !backend.isOnline;
          queue.resumeSending();
        } else {
          const entries = queue.getUnsentEntries();
          queue.store.setState({ entries: [] });
          queue = startQueue(backend, { entries });
        }
        await jest.advanceTimersByTimeAsync(delayMs);
      }

      Object.assign(backend, { isOnline: true, outcomes: [] });
      await runAttempts();
      queue.getUnsentEntries().forEach(({ message }) => queue.retryMessage(message.id));
      await runAttempts();

      for (const chatId of CHAT_IDS) {
        const isInChat = (id: string) => id.startsWith(chatId);
        expect(backend.storedIds.filter(isInChat)).toEqual(expectedIds.filter(isInChat));
      }
      expect(queue.getUnsentEntries()).toEqual([]);
    });

    await fc.assert(property, { seed: 2027, numRuns: 100 });
  });
});

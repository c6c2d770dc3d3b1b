import fc from 'fast-check';

import type { Message } from '@domain/messages';
import { createTestMessage } from '@tests/support/messages';

import { applyChanges, createHistory, type MessagePage, prependPage } from './history';

const PAGE_SIZE = 3;

/** Each two consecutive messages share a `createdAt`, so their order depends on the id. */
function createMessageAt(index: number): Message {
  return createTestMessage({
    id: String(index).padStart(3, '0'),
    createdAt: Math.floor(index / 2),
  });
}

function createMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => createMessageAt(index));
}

function editMessage(message: Message): Message {
  return { ...message, text: `${message.text}!`, updatedAt: message.updatedAt + 1 };
}

function getPage(serverMessages: Message[], cursor?: Message): MessagePage {
  const endIndex = cursor ? Number(cursor.id) : serverMessages.length;
  const messages = serverMessages.slice(0, endIndex).slice(-PAGE_SIZE);
  return { messages, hasOlder: messages.length === PAGE_SIZE };
}

describe('applyChanges', () => {
  it("orders messages by the server's time, not by their arrival", () => {
    const history = applyChanges(createHistory(getPage([])), createMessages(4).reverse());

    expect(history.messages).toEqual(createMessages(4));
  });

  it('keeps the object of a message that is delivered again', () => {
    const history = createHistory(getPage(createMessages(1)));

    expect(applyChanges(history, createMessages(1)).messages[0]).toBe(history.messages[0]);
  });

  it('keeps an edited message from before the range out of it', () => {
    const history = createHistory(getPage(createMessages(10)));

    const { messages } = applyChanges(history, [editMessage(createMessageAt(0))]);

    expect(messages).toEqual(history.messages);
  });
});

describe('prependPage', () => {
  it('applies an edit that arrived while the page was in flight', () => {
    const serverMessages = createMessages(6);
    const stalePage = getPage(serverMessages, createMessageAt(3));
    const editedMessage = editMessage(createMessageAt(0));
    const history = applyChanges(createHistory(getPage(serverMessages)), [editedMessage]);

    expect(prependPage(history, stalePage).messages[0]).toEqual(editedMessage);
  });
});

describe('any interleaving of sends, edits and page requests', () => {
  const anySteps = fc.array(
    fc.record({
      action: fc.constantFrom('send', 'edit', 'requestPage', 'receivePage'),
      index: fc.nat(),
    }),
    { maxLength: 40, size: 'max' },
  );

  it("leaves a contiguous, current range that ends at the server's newest message", () => {
    const property = fc.property(fc.nat(20), anySteps, (initialCount, steps) => {
      const serverMessages = createMessages(initialCount);
      const pagesInFlight: MessagePage[] = [];
      let history = createHistory(getPage(serverMessages));

      function writeMessage(message: Message) {
        serverMessages[Number(message.id)] = message;
        history = applyChanges(history, [message]);
      }

      for (const { action, index } of steps) {
        const target = serverMessages[index % serverMessages.length];
        if (action === 'send') writeMessage(createMessageAt(serverMessages.length));
        if (action === 'edit' && target) writeMessage(editMessage(target));
        if (action === 'requestPage' && history.hasOlder) {
          pagesInFlight.push(getPage(serverMessages, history.messages[0]));
        }
        if (action === 'receivePage') {
          history = pagesInFlight
            .splice(index % pagesInFlight.length, 1)
            .reduce(prependPage, history);
        }

        const expectedLength = history.hasOlder ? history.messages.length : serverMessages.length;
        expect(history.messages).toEqual(serverMessages.slice(-expectedLength));
      }
    });

    fc.assert(property, { seed: 2027, numRuns: 200 });
  });
});

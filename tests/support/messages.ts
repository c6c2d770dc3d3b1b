import { randomUUID } from 'node:crypto';

import { EMPTY_MESSAGE_FIELDS, type Message } from '@domain/messages';

export function createTestMessage(fields: Partial<Message> = {}): Message {
  const createdAt = fields.createdAt ?? Date.now();
  return {
    ...EMPTY_MESSAGE_FIELDS,
    id: randomUUID(),
    senderId: 'sender',
    text: 'Hello',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Returns the fields of messages "Message 1" to "Message `count`". */
export function createNumberedTexts(count: number) {
  return Array.from({ length: count }, (_, index) => ({ text: `Message ${index + 1}` }));
}

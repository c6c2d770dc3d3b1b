import { millisecondsInMinute } from 'date-fns/constants';
import type { DocumentChange } from 'firebase-admin/firestore';

import { chatMemberSchema } from '@domain/chats';
import { instantSchema } from '@domain/instants';
import { handleMemberUpdate, handleMessageWrite } from '@functions/chats/triggers';

import { db, services } from './backend';

async function deliverMessageChange({ type, doc }: DocumentChange) {
  const chatId = doc.ref.parent.parent?.id;
  // A backdated message is a fixture, whose chat is already up to date.
  const isFixture = Date.now() - instantSchema.parse(doc.get('updatedAt')) >= millisecondsInMinute;
  if (!chatId || type === 'removed' || isFixture) return;
  await handleMessageWrite(services, { chatId, messageId: doc.id, isCreated: type === 'added' });
}

async function deliverMemberChange({ type, doc }: DocumentChange) {
  if (type === 'modified') await handleMemberUpdate(services, chatMemberSchema.parse(doc.data()));
}

/** Delivers Firestore events to the trigger handlers: the emulator does so only for its own project. */
export function startTriggers(): () => void {
  let isStopped = false;

  function subscribeToChanges(
    collectionId: string,
    deliverChange: (change: DocumentChange) => Promise<void>,
  ) {
    return db.collectionGroup(collectionId).onSnapshot((snapshot) => {
      Promise.all(snapshot.docChanges().map(deliverChange)).catch((error: unknown) => {
        // A handler that is still running after the last test finds the client terminated.
        if (!isStopped) throw error;
      });
    });
  }

  const unsubscribeFromMessages = subscribeToChanges('messages', deliverMessageChange);
  const unsubscribeFromMembers = subscribeToChanges('members', deliverMemberChange);
  return () => {
    isStopped = true;
    unsubscribeFromMessages();
    unsubscribeFromMembers();
  };
}

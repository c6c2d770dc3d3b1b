export { createCallable } from './createCallable';
export { countDocuments, createTimestamp, getCollectionRef, getDocumentRef } from './firestore';
export { subscribeToDocument, subscribeToQuery, subscribeToQueryChanges } from './subscriptions';
export type { Observer, Unsubscribe } from './subscriptions';

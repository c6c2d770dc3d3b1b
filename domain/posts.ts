export type PostErrorReason = 'eventEndBeforeStart';

import type { AccountErrorReason } from './accounts';
import type { AdminErrorReason } from './admin';
import type { ChatErrorReason } from './chats';
import type { FieldErrorReason } from './fields';
import type { FileErrorReason } from './files';
import type { GreetingErrorReason } from './greetings';
import type { PostErrorReason } from './posts';
import type { QuestionErrorReason } from './questions';
import type { RequestErrorReason } from './requests';

type CommonErrorReason =
  | 'offline'
  | 'unreachable'
  | 'permissionDenied'
  | 'notFound'
  | 'invalidInput'
  | 'rateLimited'
  | 'storageReadFailed'
  | 'storageWriteFailed'
  | 'unknown';

/** A failure's cause. Schemas and functions report it; the app translates it as `errors.<reason>`. */
export type ErrorReason =
  | CommonErrorReason
  | AccountErrorReason
  | AdminErrorReason
  | ChatErrorReason
  | FieldErrorReason
  | FileErrorReason
  | GreetingErrorReason
  | PostErrorReason
  | QuestionErrorReason
  | RequestErrorReason;

/** An expected failure. `reason` selects the user's text; `message` is technical and has no user text. */
export class DomainError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
  }
}

/** The zod check options that report `reason` as the message. */
export function withReason(reason: ErrorReason) {
  return { error: reason };
}

import type { GroupEvent, Reaction } from '@domain/messages';

import type { Login } from './people';

export type ScriptFile =
  | { kind: 'photo'; svg: string; width: number; height: number }
  | { kind: 'document'; name: string; title: string; lines: string[] };

interface ScriptMessageOptions {
  /** The number of messages from the reply back to its original. */
  replyOffset?: number;
  reactions?: Partial<Record<Reaction, Login[]>>;
  file?: ScriptFile;
  event?: GroupEvent;
  isEdited?: boolean;
  deleted?: boolean;
}

export type ScriptMessage = [sender: Login, text: string, options?: ScriptMessageOptions];

/** Messages that follow one another. It starts some minutes ago, or at an hour of a past day. */
export interface ScriptExchange {
  start: { minutesAgo: number } | { daysAgo: number; hour: number };
  messages: ScriptMessage[];
}

export interface ChatScript {
  /** Makes the chat a group whose admin is the first member. */
  title?: string;
  members: [Login, Login, ...Login[]];
  unreadCounts?: Partial<Record<Login, number>>;
  pinnedBy?: Login[];
  mutedBy?: Login[];
  exchanges: ScriptExchange[];
}

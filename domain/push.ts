import { z } from 'zod';

import type { PushPayload } from './notifications';

const DEVICE_TOKEN_MAX_LENGTH = 4096;

/** The boundary to push delivery. The app holds the receiving half, functions the sending half. */
export interface PushGateway {
  /** Stores this installation's token for the signed-in employee. */
  register(): Promise<void>;
  /** Deletes this installation's token. */
  unregister(): Promise<void>;
  /** Calls `callback` for each push to the signed-in employee; returns the unsubscribe function. */
  onReceive(callback: (payload: PushPayload) => void): () => void;
  send(employeeId: string, payload: PushPayload): Promise<void>;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Omit<PushGateway, 'send'>;

export const registerDeviceSchema = z.object({
  token: z.string().min(1).max(DEVICE_TOKEN_MAX_LENGTH),
  platform: z.enum(['ios', 'android']),
});
export type RegisterDeviceInput = z.infer<typeof registerDeviceSchema>;
export interface RegisterDeviceResult {
  deviceTokenId: string;
}

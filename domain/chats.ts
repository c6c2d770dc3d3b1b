import { deriveId } from './ids';

export type ChatErrorReason = 'editWindowExpired';

export function getDirectChatId(firstEmployeeId: string, secondEmployeeId: string): string {
  return deriveId('directChat', ...[firstEmployeeId, secondEmployeeId].sort());
}

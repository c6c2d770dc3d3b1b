import type { PushPayload } from '@domain/notifications';
import type { PushGateway } from '@domain/push';

interface FakePushGateway extends PushGateway {
  sentPushes: { employeeId: string; payload: PushPayload }[];
  /** The employee whose pushes `onReceive` reports, while the device is registered. */
  deviceOwnerId: string | undefined;
  isRegistered: boolean;
}

/** Records sends in memory and fires `onReceive` in the same process. */
export function createFakePushGateway(): FakePushGateway {
  const callbacks = new Set<(payload: PushPayload) => void>();
  const gateway: FakePushGateway = {
    sentPushes: [],
    deviceOwnerId: undefined,
    isRegistered: false,

    async register() {
      gateway.isRegistered = true;
    },
    async unregister() {
      gateway.isRegistered = false;
    },
    onReceive(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    async send(employeeId, payload) {
      gateway.sentPushes.push({ employeeId, payload });
      if (!gateway.isRegistered || employeeId !== gateway.deviceOwnerId) return;
      callbacks.forEach((callback) => callback(payload));
    },
  };
  return gateway;
}

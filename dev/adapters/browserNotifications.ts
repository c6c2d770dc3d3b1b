import type { NotificationAdapter, PermissionStatus } from '@/adapters/types';
import type { PushPayload } from '@domain/notifications';

const BANNER_DURATION_MS = 5000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 50%; translate: -50%; width: min(calc(100% - 128px), 360px);
  padding: 12px 16px; border: 0; border-radius: 16px; background: #111827; color: #fff;
  font: 14px Onest_500Medium; box-shadow: 0 6px 20px #0005; cursor: pointer`;

const banner = Object.assign(document.createElement('button'), { style: BANNER_STYLE });
let dismissTimer: ReturnType<typeof setTimeout> | undefined;
let tapListener: ((payload: PushPayload) => void) | undefined;

/** Draws the system's banner in the page. Set `notificationPermission` in localStorage to "denied" to see that state. */
export const browserNotifications: NotificationAdapter = {
  getPermission: async () =>
    (localStorage.getItem('notificationPermission') ?? 'undetermined') as PermissionStatus,

  async requestPermission() {
    localStorage.setItem('notificationPermission', 'granted');
    return 'granted';
  },

  async showNotification(payload) {
    if (localStorage.getItem('notificationPermission') === 'denied') return;
    banner.textContent = payload.title;
    banner.onclick = () => {
      banner.remove();
      tapListener?.(payload);
    };
    document.body.append(banner);
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  dismissAllNotifications: async () => banner.remove(),

  subscribeToTaps(onTap) {
    tapListener = onTap;
    return () => {
      tapListener = undefined;
    };
  },
};

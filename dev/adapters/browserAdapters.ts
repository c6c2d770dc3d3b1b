import { browserLocalPersistence } from 'firebase/auth';

import { firestorePushReceiver } from '@/adapters/firestorePushReceiver';
import type { Adapters } from '@/adapters/types';

import { browserCalendar } from './browserCalendar';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserNotifications } from './browserNotifications';

/** Stand-ins for the device capabilities that a browser lacks. */
export const browserAdapters: Omit<Adapters, 'crashReporter'> = {
  authPersistence: browserLocalPersistence,
  calendar: browserCalendar,
  files: browserFiles,
  keyStore: {
    getItem: async (name) => localStorage.getItem(name),
    setItem: async (name, value) => localStorage.setItem(name, value),
  },
  notifications: browserNotifications,
  pushGateway: firestorePushReceiver,
  DateTimePicker: BrowserDateTimePicker,
};

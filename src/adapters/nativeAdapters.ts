import { getReactNativePersistence } from 'firebase/auth';

import { authStorage } from '@/shared/storage/encryptedStorage';

import { firestorePushReceiver } from './firestorePushReceiver';
import { nativeCalendar } from './nativeCalendar';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeKeyStore } from './nativeKeyStore';
import { nativeNotifications } from './nativeNotifications';
import type { Adapters } from './types';

export const nativeAdapters: Omit<Adapters, 'crashReporter'> = {
  authPersistence: getReactNativePersistence(authStorage),
  calendar: nativeCalendar,
  files: nativeFiles,
  keyStore: nativeKeyStore,
  notifications: nativeNotifications,
  pushGateway: firestorePushReceiver,
  DateTimePicker: NativeDateTimePicker,
};

import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';

import type { PushPayload } from '@domain/notifications';
import type { PushReceiver } from '@domain/push';

export interface KeyStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: Error): void;
}

export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

export interface CalendarAdapter {
  addEntry(entry: CalendarEntry): Promise<'added' | 'permissionDenied' | 'noWritableCalendar'>;
}

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface FileAdapter {
  uploadFile(request: TransferRequest, uri: string): Promise<{ status: number; body: string }>;
  downloadFile(
    request: TransferRequest,
    fileName: string,
  ): Promise<{ status: number; uri: string }>;
  /** Opens the system's sheet for viewing, saving or sharing the file. */
  openFile(file: LocalFile): Promise<void>;
  /** Copies a picked file to storage that survives a restart, and returns its relative path. */
  storeFile(uri: string): Promise<string>;
  getStoredFileUri(relativePath: string): Promise<string>;
  deleteStoredFile(relativePath: string): Promise<void>;
  /** Deletes every stored, picked and downloaded file, and the image cache. */
  deleteAllFiles(): Promise<void>;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface NotificationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(payload: PushPayload): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Reports each tap, including the one that launched the app; returns the unsubscribe function. */
  subscribeToTaps(onTap: (payload: PushPayload) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The device capabilities that an entry point supplies. */
export interface Adapters {
  authPersistence: Persistence;
  calendar: CalendarAdapter;
  crashReporter: CrashReporter;
  files: FileAdapter;
  keyStore: KeyStore;
  notifications: NotificationAdapter;
  pushGateway: PushReceiver;
  /** Shows the picker while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

import type { ComponentType } from 'react';

import type { PushMessage } from '@rigseat/domain';

export type Unsubscribe = () => void;

export type TokenStore = {
  /** Null when there is no token, or when it cannot be read. */
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
};

export type Storage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

export type Connectivity = {
  /** Calls the listener with the present state, then with each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

/** `grantedButLate`: notifications show, but Android may hold a reminder back for an hour or more. */
export type NotificationPermission = 'granted' | 'grantedButLate' | 'refused' | 'notAsked';

/** What a tap on a notification opens. */
export type NotificationTarget = { departmentId: string; shiftId: string | null };

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type ScheduledNotification = LocalNotification & { at: Date };

export type Notifications = {
  readPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Takes the place of a scheduled notification with the same id. */
  show(notification: LocalNotification): Promise<void>;
  /** What is scheduled and has not been shown yet. */
  readScheduledIds(): Promise<string[]>;
  /** Replaces everything that was scheduled before. Answers with the ids that the phone took on. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<string[]>;
  /** Removes what is shown and what is scheduled. */
  clear(): Promise<void>;
  /** Also reports the tap that opened the app. */
  onTap(handler: (target: NotificationTarget) => void): Unsubscribe;
};

/** The line from our server to this phone. Its token is the session's. */
export type PushGateway = {
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
};

export type BackgroundSync = {
  /** Runs the task whenever the system wakes the app in the background. */
  start(task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
};

export type CrashReporter = {
  recordError(error: Error): void;
};

export type DatePickerProps = {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`: wall-clock values, so that the phone's own zone cannot move them. */
  value: string;
  isDark: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
};

/** Everything that an entry point chooses and hands to the app. */
export type Services = {
  serverUrl: string;
  tokenStore: TokenStore;
  storage: Storage;
  connectivity: Connectivity;
  notifications: Notifications;
  pushGateway: PushGateway;
  backgroundSync: BackgroundSync;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
};

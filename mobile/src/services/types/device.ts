export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type PushMessage = { title: string; body: string; orderId: string | null };

export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined';

export type PushService = {
  platform: 'ios' | 'android';
  /** Asks for permission when it is undetermined. Returns the device token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Invalidates the device token, so that pushes stop even if the server still holds it. */
  unregister(): Promise<void>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports a tapped push, including the one that launched the app. */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
  getPermissionStatus(): Promise<PushPermissionStatus>;
};

export type CrashReporter = { record(error: unknown): void };

/** Dates are calendar dates (YYYY-MM-DD), independent of the device's time zone. */
export type DatePickerProps = {
  isVisible: boolean;
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  languageTag: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
};

export type SharedFile = { fileName: string; mimeType: string; content: string; encoding: 'utf8' | 'base64' };

export type PickFileResult =
  { kind: 'ok'; fileName: string; base64: string } | { kind: 'cancelled' } | { kind: 'fileTooLarge' };

export type PickedPhoto = { uri: string; base64: string };

export type PickPhotosResult =
  { kind: 'ok'; photos: PickedPhoto[] } | { kind: 'cancelled' } | { kind: 'permissionDenied' };

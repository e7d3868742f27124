import type { ImageSize } from '@petik/domain';
import type { ComponentType } from 'react';

import type { AuthService } from './auth';
import type { CallFunction } from './callFunction';
import type { Database } from './database';
import type {
  CrashReporter,
  DatePickerProps,
  KeyValueStorage,
  PickFileResult,
  PickPhotosResult,
  PushService,
  SharedFile,
  Unsubscribe,
} from './device';

export type * from './auth';
export type * from './callFunction';
export type * from './database';
export type * from './device';

export type FirebaseServices = {
  auth: AuthService;
  database: Database;
  callFunction: CallFunction;
  /** Makes an `imageUrls` entry, which is relative to the Functions origin, absolute. */
  resolveImageUrl(imageUrl: string, size: ImageSize): string;
};

export type DeviceServices = {
  storage: KeyValueStorage;
  /** Calls `listener` with the current network state, then on every change. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` each time that the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  DatePicker: ComponentType<DatePickerProps>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  removeSharedFiles(): Promise<void>;
  pickFile(options: { mimeTypes: string[]; maxByteCount: number }): Promise<PickFileResult>;
  pickPhotos(options: { source: 'camera' | 'library'; maxCount: number }): Promise<PickPhotosResult>;
  copyText(text: string): Promise<void>;
  getClipboardText(): Promise<string>;
  openWebPage(url: string): Promise<void>;
  /** Hands a `tel:`, `mailto:` or app link to the operating system. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Returns the device's languages in order of preference, such as `['ms', 'en']`. */
  getDeviceLanguageCodes(): string[];
  createId(): string;
};

/** Everything outside the app's own code. Each entry point creates one and passes it to `App`. */
export type Services = FirebaseServices &
  DeviceServices & { push: PushService; crashReporter: CrashReporter };

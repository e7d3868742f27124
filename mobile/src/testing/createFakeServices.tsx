import type { CallableName, CallableRequest } from '@petik/domain';
import { TextInput } from 'react-native';

import type {
  AuthUser,
  CallResult,
  DatePickerProps,
  KeyValueStorage,
  PushMessage,
  Services,
} from '../services/types';
import { createFakeDatabase, type FakeData } from './createFakeDatabase';

export type FakeFunctions = {
  [Name in CallableName]?: (request: CallableRequest<Name>) => CallResult<Name> | Promise<CallResult<Name>>;
};

export type FakeServicesOptions = {
  dataByPath?: Record<string, FakeData>;
  /** A callable that is not listed fails with `networkError`. */
  functions?: FakeFunctions;
  storage?: KeyValueStorage;
};

function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => valueByKey.set(key, value)),
    getAllKeys: async () => [...valueByKey.keys()],
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}

/** Every function is a Jest mock, and the `emit` functions raise the events that a phone or the server would. */
export function createFakeServices({ dataByPath, functions = {}, storage }: FakeServicesOptions = {}) {
  const userEvents = createEmitter<AuthUser | null>();
  const connectivityEvents = createEmitter<boolean>();
  const foregroundEvents = createEmitter();
  const receivedPushes = createEmitter<PushMessage>();
  const tappedPushes = createEmitter<PushMessage>();
  const database = createFakeDatabase(dataByPath);
  let idCount = 0;

  const callFunction = async (name: CallableName, request: never) =>
    functions[name]?.(request) ?? { kind: 'networkError' };

  const services: Services = {
    auth: {
      watchUser: userEvents.subscribe,
      signInWithPassword: jest.fn().mockResolvedValue({ kind: 'ok' }),
      signInWithCustomToken: jest.fn().mockResolvedValue({ kind: 'ok' }),
      getRoleClaim: jest.fn(async () => 'consumer'),
      refreshToken: jest.fn().mockResolvedValue({ kind: 'ok' }),
      signOut: jest.fn(async () => userEvents.emit(null)),
    },
    database,
    callFunction: jest.fn().mockImplementation(callFunction),
    resolveImageUrl: (imageUrl, size) => `https://example.com/${imageUrl}/${size}`,
    storage: storage ?? createMemoryStorage(),
    watchConnectivity: connectivityEvents.subscribe,
    onForeground: foregroundEvents.subscribe,
    push: {
      platform: 'android',
      register: jest.fn(async () => 'test-token'),
      unregister: jest.fn(async () => {}),
      onReceive: receivedPushes.subscribe,
      onTap: tappedPushes.subscribe,
      getPermissionStatus: jest.fn().mockResolvedValue('granted'),
    },
    crashReporter: { record: jest.fn() },
    DatePicker: ({ isVisible, onConfirm }: DatePickerProps) =>
      isVisible ? <TextInput aria-label="Date picker" onChangeText={onConfirm} /> : null,
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    removeSharedFiles: jest.fn(async () => {}),
    pickFile: jest.fn().mockResolvedValue({ kind: 'cancelled' }),
    pickPhotos: jest.fn().mockResolvedValue({ kind: 'cancelled' }),
    copyText: jest.fn(async () => {}),
    getClipboardText: jest.fn(async () => ''),
    openWebPage: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    getDeviceLanguageCodes: jest.fn(() => ['en']),
    createId: () => `test-id-${++idCount}`,
  };

  return {
    ...services,
    database,
    emitUser: userEvents.emit,
    emitConnectivity: connectivityEvents.emit,
    emitForeground: foregroundEvents.emit,
    emitReceivedPush: receivedPushes.emit,
    emitTappedPush: tappedPushes.emit,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

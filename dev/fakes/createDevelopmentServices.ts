import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createDeviceServices } from '../../mobile/src/services/device/createDeviceServices';
import { createDeviceAuthPersistence } from '../../mobile/src/services/firebase/createDeviceAuthPersistence';
import { createFirebaseServices } from '../../mobile/src/services/firebase/createFirebaseServices';
import type { Services } from '../../mobile/src/services/types';
import { FIREBASE_OPTIONS, getDevelopmentServerUrl, getFunctionsUrl, PORTS } from '../settings';
import { browserServices } from './browserServices';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakePushService } from './createFakePushService';
import { installBrowserShims } from './installBrowserShims';

/** Connects the app to the emulators on `host`. A phone keeps its real device adapters, except for push. */
export function createDevelopmentServices(host: string): Services {
  const isBrowser = Platform.OS === 'web';

  const app = initializeApp(FIREBASE_OPTIONS);
  const auth = initializeAuth(app, {
    persistence: isBrowser ? browserLocalPersistence : createDeviceAuthPersistence(),
  });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, PORTS.firestore);

  const deviceServices = { ...createDeviceServices(), ...(isBrowser ? browserServices : {}) };
  const push = createFakePushService({
    ...deviceServices,
    developmentServerUrl: getDevelopmentServerUrl(host),
  });
  const crashReporter = createFakeCrashReporter();

  // End-to-end tests and the browser's console reach the fakes through this global.
  Object.assign(globalThis, { petikFakes: { push, crashReporter } });
  if (isBrowser) installBrowserShims();

  return { ...createFirebaseServices(app, getFunctionsUrl(host)), ...deviceServices, push, crashReporter };
}

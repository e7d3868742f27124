import { FUNCTIONS_REGION } from '@petik/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createCrashReporter } from './createCrashReporter';
import { createDeviceServices } from './device/createDeviceServices';
import { createPushService } from './device/createPushService';
import { createDeviceAuthPersistence } from './firebase/createDeviceAuthPersistence';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import type { Services } from './types';

export function createProductionServices(
  firebaseOptions: Record<'apiKey' | 'projectId' | 'appId', string>,
): Services {
  const app = initializeApp(firebaseOptions);
  initializeAuth(app, { persistence: createDeviceAuthPersistence() });
  const functionsUrl = `https://${FUNCTIONS_REGION}-${firebaseOptions.projectId}.cloudfunctions.net`;
  const firebaseServices = createFirebaseServices(app, functionsUrl);

  return {
    ...firebaseServices,
    ...createDeviceServices(),
    push: createPushService(),
    crashReporter: createCrashReporter(firebaseServices.callFunction),
  };
}

import { getSizedImageUrl } from '@petik/domain';
import type { FirebaseApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../types';
import { createAuthService } from './createAuthService';
import { createCallFunction } from './createCallFunction';
import { createDatabase } from './createDatabase';

/** The caller has already run `initializeAuth` on `app`, with the persistence of its platform. */
export function createFirebaseServices(app: FirebaseApp, functionsUrl: string): FirebaseServices {
  const auth = createAuthService(getAuth(app));
  return {
    auth,
    database: createDatabase(getFirestore(app)),
    callFunction: createCallFunction(getFunctions(app), functionsUrl, auth),
    resolveImageUrl: (imageUrl, size) => `${functionsUrl}/${getSizedImageUrl(imageUrl, size)}`,
  };
}

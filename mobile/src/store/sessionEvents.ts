import { createAction } from '@reduxjs/toolkit';

import type { AuthUser } from '../services/types';
import type { StoredUserData } from './persistence/userData';

/** A user's session begins, with whatever the device has stored for that user. */
export const sessionStarted = createAction<{ user: AuthUser; storedData: StoredUserData }>('session/started');

/** Nobody is signed in. The root reducer drops all state that belongs to a user. */
export const sessionEnded = createAction('session/ended');

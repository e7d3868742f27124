import type { User } from '@petik/domain';

import type { DatabaseFailure } from '../services/types';
import type { AppThunk } from './createStore';
import { selectUserId } from './sessionSlice';

type ProfileChanges = Partial<Pick<User, 'name' | 'phone' | 'locale' | 'pushEnabled'>>;

export const updateProfile =
  (changes: ProfileChanges): AppThunk<Promise<{ kind: 'ok' } | DatabaseFailure>> =>
  (_dispatch, getState, { database }) =>
    database.commitWrites([{ type: 'update', path: `users/${selectUserId(getState())}`, data: changes }]);

import type { User } from '@petik/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthUser } from '../services/types';
import { sessionEnded, sessionStarted } from './sessionEvents';

export type SessionStatus = 'restoring' | 'signedOut' | 'loadingProfile' | 'needsProfile' | 'buyer' | 'staff';

type SessionState = { status: SessionStatus; user: AuthUser | null; profile: User | null };

const initialState: SessionState = { status: 'restoring', user: null, profile: null };

const getProfileStatus = (profile: User): SessionStatus => (profile.role === 'staff' ? 'staff' : 'buyer');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileReceived(state, { payload: profile }: PayloadAction<User | null>) {
      state.profile = profile;
      state.status = profile ? getProfileStatus(profile) : 'needsProfile';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_, { payload: { user, storedData } }) => {
        const profile = storedData.profile ?? null;
        return { status: profile ? getProfileStatus(profile) : 'loadingProfile', user, profile };
      })
      .addCase(sessionEnded, () => ({ ...initialState, status: 'signedOut' })),
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAuthUser: (state) => state.user,
    selectProfile: (state) => state.profile,
    /** Empty when signed out. A screen can render once more between sign-out and its unmounting. */
    selectUserId: (state) => state.user?.id ?? '',
  },
});

export const { profileReceived } = sessionSlice.actions;
export const { selectSessionStatus, selectAuthUser, selectProfile, selectUserId } = sessionSlice.selectors;

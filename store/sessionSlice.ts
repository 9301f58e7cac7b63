import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = {
  /** The account whose data is on the device. It stays set after the token expires. */
  userId: string | null;
  /** Persisted in the token storage only. */
  token: string | null;
};

const initialState: SessionState = { userId: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<{ userId: string; token: string }>) => payload,
    tokenChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.token = payload;
    },
    /** Every slice drops what belongs to the account. */
    accountDataCleared: () => initialState,
  },
  selectors: {
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.userId !== null && state.token === null,
    selectSignedInUserId: (state) => (state.token === null ? null : state.userId),
  },
});

export const { signedIn, tokenChanged, accountDataCleared } = sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired, selectSignedInUserId } =
  sessionSlice.selectors;

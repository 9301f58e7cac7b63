import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = {
  /** The account whose data is on the device. It stays set after the token expires. */
  userId: string | null;
  /** Persisted in the token storage only. */
  token: string | null;
  /** A deletion request got no response, so the account may no longer exist. Not persisted. */
  isDeletionUnconfirmed?: boolean;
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
    deletionResponseLost: (state) => {
      state.isDeletionUnconfirmed = true;
    },
    accountFound: (state) => {
      delete state.isDeletionUnconfirmed;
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

export const { signedIn, tokenChanged, deletionResponseLost, accountFound, accountDataCleared } =
  sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired, selectSignedInUserId } =
  sessionSlice.selectors;

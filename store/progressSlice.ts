import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDataCleared } from '@/store/sessionSlice';
import type { ReadingProgress } from '@/types/api';

/** Both tables are keyed by case id. */
type ProgressState = {
  /** The account's records as the server last sent them, without queued writes. */
  stored: Record<string, ReadingProgress>;
  /** Made without an account, and kept until they are merged into one. */
  guest: Record<string, ReadingProgress>;
};

const initialState: ProgressState = { stored: {}, guest: {} };

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    progressFetched: (state, { payload }: PayloadAction<ReadingProgress[]>) => {
      state.stored = Object.fromEntries(payload.map((record) => [record.caseId, record]));
    },
    progressStored: (state, { payload }: PayloadAction<ReadingProgress>) => {
      state.stored[payload.caseId] = payload;
    },
    guestProgressSaved: (state, { payload }: PayloadAction<ReadingProgress>) => {
      state.guest[payload.caseId] = payload;
    },
    guestProgressRemoved: (state, { payload: caseId }: PayloadAction<string>) => {
      delete state.guest[caseId];
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
});

export const { progressFetched, progressStored, guestProgressSaved, guestProgressRemoved } =
  progressSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDataCleared } from '@/store/sessionSlice';
import type { Vote } from '@/types/api';

/** The account's votes by case id, as the server last sent them, without queued writes. */
const initialState: Record<string, Vote> = {};

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    votesFetched: (_, { payload }: PayloadAction<Vote[]>) =>
      Object.fromEntries(payload.map((vote) => [vote.caseId, vote])),
    voteStored: (state, { payload }: PayloadAction<Vote>) => {
      state[payload.caseId] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
});

export const { votesFetched, voteStored } = votesSlice.actions;

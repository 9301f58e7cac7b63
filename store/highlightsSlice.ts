import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDataCleared } from '@/store/sessionSlice';
import type { Highlight } from '@/types/api';

/** The account's highlights by id, as the server last sent them, without queued writes. */
const initialState: Record<string, Highlight> = {};

export const highlightsSlice = createSlice({
  name: 'highlights',
  initialState,
  reducers: {
    highlightsFetched: (_, { payload }: PayloadAction<Highlight[]>) =>
      Object.fromEntries(payload.map((highlight) => [highlight.id, highlight])),
    highlightStored: (state, { payload }: PayloadAction<Highlight>) => {
      state[payload.id] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
});

export const { highlightsFetched, highlightStored } = highlightsSlice.actions;

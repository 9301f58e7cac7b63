import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InferOutput } from 'valibot';
import type { ListeningSchema } from '@/store/schemas';
import { accountDataCleared } from '@/store/sessionSlice';

type ListeningState = InferOutput<typeof ListeningSchema>;

export const DEFAULT_LISTENING: ListeningState = { voiceId: null, speed: 1, suspended: null };

/** What the player remembers on this device. */
export const listeningSlice = createSlice({
  name: 'listening',
  initialState: DEFAULT_LISTENING,
  reducers: {
    listeningChanged: (state, { payload }: PayloadAction<Partial<ListeningState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDataCleared, (state) => {
      state.suspended = null;
    }),
});

export const { listeningChanged } = listeningSlice.actions;

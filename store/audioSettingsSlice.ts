import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InferOutput } from 'valibot';
import type { AudioSettingsSchema } from '@/store/schemas';
import { accountDataCleared } from '@/store/sessionSlice';

type AudioSettingsState = InferOutput<typeof AudioSettingsSchema>;

export const DEFAULT_AUDIO_SETTINGS: AudioSettingsState = {
  voiceId: null,
  speed: 1,
  suspended: null,
};

/** What the player remembers on this device. */
export const audioSettingsSlice = createSlice({
  name: 'audioSettings',
  initialState: DEFAULT_AUDIO_SETTINGS,
  reducers: {
    audioSettingsChanged: (state, { payload }: PayloadAction<Partial<AudioSettingsState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDataCleared, (state) => {
      state.suspended = null;
    }),
});

export const { audioSettingsChanged } = audioSettingsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InferOutput } from 'valibot';
import { downloadsCleared } from '@/store/downloadsSlice';
import type { AudioDownloadSchema } from '@/store/schemas';
import { accountDataCleared } from '@/store/sessionSlice';

export type AudioDownload = InferOutput<typeof AudioDownloadSchema>;

type AudioRequest = Pick<AudioDownload, 'chapterIds' | 'voiceId' | 'voiceName'>;

/** At most one audio download per case, in one language and one voice, by case id. */
export const audioDownloadsSlice = createSlice({
  name: 'audioDownloads',
  initialState: {} as Record<string, AudioDownload>,
  reducers: {
    audioDownloadRequested: (
      state,
      { payload: { caseId, ...request } }: PayloadAction<AudioRequest & { caseId: string }>
    ) => {
      state[caseId] = { ...request, status: 'downloading', percent: 0, totalBytes: 0, tracks: {} };
    },
    audioDownloadChanged: (
      state,
      {
        payload: { caseId, ...changes },
      }: PayloadAction<Partial<AudioDownload> & { caseId: string }>
    ) => {
      const download = state[caseId];
      if (download) Object.assign(download, changes);
    },
    audioDownloadRemoved: (state, { payload: caseId }: PayloadAction<string>) => {
      delete state[caseId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountDataCleared, () => ({}))
      .addCase(downloadsCleared, (state, { payload: caseIds }) => {
        for (const caseId of caseIds) delete state[caseId];
      }),
});

export const { audioDownloadRequested, audioDownloadChanged, audioDownloadRemoved } =
  audioDownloadsSlice.actions;

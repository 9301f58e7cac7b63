import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InferOutput } from 'valibot';
import type { CaseDownloadSchema } from '@/store/schemas';
import { accountDataCleared } from '@/store/sessionSlice';

export type CaseDownload = InferOutput<typeof CaseDownloadSchema>;
export type StoredContent = Pick<CaseDownload, 'querySizes' | 'fileSizes'>;

const EMPTY_DOWNLOAD = { version: null, querySizes: {}, fileSizes: {} };

/** What each case has in storage, by case id. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {} as Record<string, CaseDownload>,
  reducers: {
    downloadRequested: (state, { payload }: PayloadAction<{ caseId: string; timeMs: number }>) => {
      state[payload.caseId] = {
        ...(state[payload.caseId] ?? EMPTY_DOWNLOAD),
        lastUsedAtMs: payload.timeMs,
        isCleared: false,
      };
    },
    contentStored: (
      state,
      {
        payload: { caseId, ...content },
      }: PayloadAction<StoredContent & { caseId: string; version: string | null }>
    ) => {
      const download = state[caseId];
      if (download) Object.assign(download, content);
    },
    downloadsCleared: (state, { payload: caseIds }: PayloadAction<string[]>) => {
      for (const caseId of caseIds) {
        state[caseId] = { ...EMPTY_DOWNLOAD, lastUsedAtMs: 0, isCleared: true };
      }
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => ({})),
});

export const { downloadRequested, contentStored, downloadsCleared } = downloadsSlice.actions;

export function sumSizes(sizes: Record<string, number>): number {
  return Object.values(sizes).reduce((total, size) => total + size, 0);
}

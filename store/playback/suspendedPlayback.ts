import { createCaseQuery } from '@/api/cases';
import type { ChapterPosition } from '@/lib/readingPosition';
import { audioSettingsChanged } from '@/store/audioSettingsSlice';
import type { DataContext } from '@/store/dataContext';
import { isUnavailable } from '@/store/playbackSlice';
import type { CaseDetail } from '@/types/api';

/** Stores the Player's chapter and `offset` for the next start, unless it has no playable audio. */
export async function saveSuspendedPlayback(context: DataContext, offset: number): Promise<void> {
  const { playback } = context.store.getState();
  if (playback && !isUnavailable(playback.status)) {
    const { id: caseId, language } = playback.caseDetail;
    const suspended = { caseId, language, chapterIndex: playback.chapterIndex, offset };
    context.store.dispatch(audioSettingsChanged({ suspended }));
  }
  await context.saveState();
}

/** Clears the stored record and returns it with its case. Rejects if the case cannot be loaded. */
export async function takeSuspendedPlayback({
  store,
  api,
  queryCache,
}: DataContext): Promise<{ caseDetail: CaseDetail; position: ChapterPosition } | null> {
  const { suspended } = store.getState().audioSettings;
  if (!suspended) return null;
  store.dispatch(audioSettingsChanged({ suspended: null }));
  const { caseId, language, ...position } = suspended;
  const caseQuery = createCaseQuery(api, caseId, language);
  return { caseDetail: await queryCache.queryClient.ensureQueryData(caseQuery), position };
}

import type { Language } from '@/lib/languages';
import { getPercentRead } from '@/lib/readingPosition';
import { listReleases } from '@/lib/schedule';
import type { CaseSummary, ReadingProgress, Schedule } from '@/types/api';
import type { LastReadCase, WidgetData } from '@/types/widgets';

type WidgetSources = {
  language: Language;
  schedule: Schedule | undefined;
  /** Newest first. */
  cases: CaseSummary[];
  latestProgress: ReadingProgress | undefined;
  /** Server time minus the device clock. */
  deviceOffsetMs: number;
};

function findLastReadCase({ cases, latestProgress }: WidgetSources): LastReadCase | null {
  const caseSummary = cases.find(({ id }) => id === latestProgress?.caseId);
  if (!latestProgress || !caseSummary) return null;
  return {
    caseId: caseSummary.id,
    title: caseSummary.title,
    chapterNumber: latestProgress.chapterIndex + 1,
    percent: getPercentRead(latestProgress, caseSummary.chapterCount),
  };
}

export function createWidgetData(sources: WidgetSources): WidgetData {
  const { language, schedule, cases, deviceOffsetMs } = sources;
  const lastReadCase = findLastReadCase(sources);
  // The newest case is announced only until the reader is in it.
  const pastReleases = cases
    .slice(0, 1)
    .filter(({ id }) => id !== lastReadCase?.caseId)
    .map(({ releaseAt, number }) => ({ releaseTime: Date.parse(releaseAt), caseNumber: number }));
  const releases = [...pastReleases, ...(schedule ? listReleases(schedule) : [])].map(
    ({ releaseTime, caseNumber }) => ({ releaseTime: releaseTime - deviceOffsetMs, caseNumber })
  );
  return { language, releases, lastReadCase };
}

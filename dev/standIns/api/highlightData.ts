import type { RouteRequest } from '@/dev/standIns/api/routeTypes';
import { CHAPTERS } from '@/dev/standIns/api/caseData';
import type { Highlight } from '@/types/api';

/** Completes a written highlight with the fields of its chapter. */
export function createHighlightRecord(update: RouteRequest<'PUT /highlights'>['body']): Highlight {
  const chapter = CHAPTERS.find(({ id }) => id === update.chapterId);
  if (!chapter) throw new Error(`The API stand-in has no chapter ${update.chapterId}.`);
  const { caseId, index: chapterIndex, language } = chapter;
  return { ...update, caseId, chapterIndex, language, createdAt: update.updatedAt };
}

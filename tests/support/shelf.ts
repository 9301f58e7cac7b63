import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { SERVER_TIME } from '@/dev/standIns/api/caseData';
import { createHighlightRecord } from '@/dev/standIns/api/highlightData';
import type { Highlight } from '@/types/api';

/** Marks "last paragraph" in the second chapter of the stand-in's weekly case. */
export const HIGHLIGHT = createHighlightRecord({
  id: 'highlight-1',
  chapterId: 'weekly-case-chapter-2',
  start: 65,
  end: 79,
  quote: 'last paragraph',
  isDeleted: false,
  updatedAt: SERVER_TIME,
});

export function setHighlights(api: ApiStandIn, items: Highlight[]): ApiStandIn {
  api.setHandler('GET /highlights', () => ({ items }));
  return api;
}

export function setSavedCases(api: ApiStandIn, caseIds: string[]): ApiStandIn {
  const items = caseIds.map((caseId) => ({ caseId, isDeleted: false, updatedAt: SERVER_TIME }));
  api.setHandler('GET /shelf', () => ({ items }));
  return api;
}

export function createApiWithHighlights(...items: Highlight[]): ApiStandIn {
  return setHighlights(new ApiStandIn(), items);
}

import type { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import type { ReadingProgress } from '@/types/api';

export function createProgress(fields: Partial<ReadingProgress>): ReadingProgress {
  const { chapterIndex = 0, offset = 0 } = fields;
  return {
    caseId: 'weekly-case',
    chapterIndex,
    offset,
    furthestChapterIndex: chapterIndex,
    furthestOffset: offset,
    updatedAt: '2027-01-10T12:00:00.000Z',
    ...fields,
  };
}

export function getSentPositions(api: ApiStandIn) {
  return api.getRequests('PUT /progress').map(({ body }) => [body.chapterIndex, body.offset]);
}

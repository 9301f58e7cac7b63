import { NEXT_RELEASE_AT } from '@/dev/standIns/api/caseData';
import type { WidgetData } from '@/types/widgets';

export const RELEASE_TIME = Date.parse(NEXT_RELEASE_AT);

export const WIDGET_DATA: WidgetData = {
  language: 'en',
  releases: [{ releaseTime: RELEASE_TIME, caseNumber: 3 }],
  lastReadCase: { caseId: 'older-case', title: 'The Mary Celeste', chapterNumber: 2, percent: 50 },
};

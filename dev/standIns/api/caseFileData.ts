import { NEXT_RELEASE_AT, OLDER_CASE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import type { CaseAccess, CaseFile } from '@/types/api';

const UNLOCKED_ACCESS: CaseAccess = {
  badge: 'unlocked',
  hasFullAccess: true,
  fullAccessUntil: '9999-01-01T00:00:00.000Z',
};

export const WEEKLY_CASE_FILE = {
  caseId: WEEKLY_CASE.id,
  number: WEEKLY_CASE.number,
  access: WEEKLY_CASE.access,
  language: 'en',
  isFallback: false,
  revision: 1,
  evidence: [{ id: 'oilskins', title: 'The oilskins', description: 'Two sets were gone.' }],
  timeline: [
    { date: '1900-12-26', event: 'The relief boat arrives.' },
    { date: '1912', event: 'A poem adds an uneaten meal.' },
  ],
  places: [
    {
      id: 'lighthouse',
      name: 'The lighthouse',
      description: 'On the largest island.',
      latitude: 58.288,
      longitude: -7.588,
      isApproximate: false,
    },
    {
      id: 'breasclete',
      name: 'Breasclete',
      description: null,
      latitude: 58.22,
      longitude: -6.74,
      isApproximate: true,
    },
    {
      id: 'west-landing',
      name: 'The west landing',
      description: null,
      latitude: null,
      longitude: null,
      isApproximate: false,
    },
  ],
  theories: [
    {
      id: 'wave',
      title: 'One wave',
      summary: 'The sea came over the landing.',
      forPoints: ['The railings were bent.'],
      againstPoints: ['One keeper should have stayed inside.'],
    },
  ],
} satisfies CaseFile;

export const UNLOCKED_CASE_FILE: CaseFile = {
  ...WEEKLY_CASE_FILE,
  caseId: OLDER_CASE.id,
  number: OLDER_CASE.number,
  access: UNLOCKED_ACCESS,
};

export const LOCKED_CASE_FILE: CaseFile = {
  ...UNLOCKED_CASE_FILE,
  access: OLDER_CASE.access,
  timeline: null,
  places: null,
  theories: null,
};

export const UNLOCK_RESULT = {
  caseId: OLDER_CASE.id,
  access: UNLOCKED_ACCESS,
  weeklyUnlock: { isAvailable: false, nextAvailableAt: NEXT_RELEASE_AT, caseId: OLDER_CASE.id },
};

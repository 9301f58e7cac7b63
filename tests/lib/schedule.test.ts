import { findNextRelease } from '@/lib/schedule';

const FIRST_RELEASE = '2027-01-15T00:00:00Z';
const SECOND_RELEASE = '2027-01-22T00:00:00Z';
const SCHEDULE = {
  serverTime: '2027-01-10T08:00:00Z',
  nextReleaseAt: FIRST_RELEASE,
  upcomingReleaseTimes: [FIRST_RELEASE, SECOND_RELEASE],
  nextCaseNumber: 7,
};

test('returns the following release at the time of a release', () => {
  const release = findNextRelease(SCHEDULE, Date.parse(FIRST_RELEASE));

  expect(release).toEqual({ releaseTime: Date.parse(SECOND_RELEASE), caseNumber: 8 });
});

test('returns null after the last known release', () => {
  expect(findNextRelease(SCHEDULE, Date.parse(SECOND_RELEASE))).toBeNull();
});

import { millisecondsInWeek } from 'date-fns/constants';
import { SCHEDULE, SERVER_TIME } from '@/dev/standIns/api/caseData';
import { createReleaseNotifications } from '@/lib/releaseNotifications';

const CLOCK = { serverTime: Date.parse(SERVER_TIME), deviceOffsetMs: 0 };
const RELEASE_TIME = Date.parse('2027-01-15T00:00:00Z');

function createSchedule(releaseTimes: number[]) {
  return {
    ...SCHEDULE,
    upcomingReleaseTimes: releaseTimes.map((time) => new Date(time).toISOString()),
  };
}

test('a release that has passed gets no notification, and the next keeps its number', () => {
  const schedule = createSchedule([RELEASE_TIME - millisecondsInWeek, RELEASE_TIME]);

  const notifications = createReleaseNotifications(schedule, 'en', CLOCK);

  expect(notifications).toMatchObject([{ title: 'Case 04 is open', deliveryTime: RELEASE_TIME }]);
});

test('only the 64 earliest releases get a notification', () => {
  const releaseTimes = Array.from(
    { length: 70 },
    (_, index) => RELEASE_TIME + index * millisecondsInWeek
  );

  const notifications = createReleaseNotifications(createSchedule(releaseTimes), 'en', CLOCK);

  expect(notifications.map(({ deliveryTime }) => deliveryTime)).toEqual(releaseTimes.slice(0, 64));
});

test('the delivery time is on the device clock, rounded up to a second', () => {
  const [notification] = createReleaseNotifications(SCHEDULE, 'en', {
    ...CLOCK,
    deviceOffsetMs: 60_400,
  });

  expect(notification?.deliveryTime).toBe(RELEASE_TIME - 60_000);
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['07:59', true],
  ['08:00', false],
])('at %s local time isSilent is %s', (localTime, isSilent) => {
  const schedule = createSchedule([Date.parse(`2027-01-15T${localTime}:00`)]);

  expect(createReleaseNotifications(schedule, 'en', CLOCK)).toMatchObject([{ isSilent }]);
});

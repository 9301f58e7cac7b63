import { getCountdown, getDelayToNextMinute } from '@/lib/countdown';

const RELEASE_TIME = Date.parse('2027-01-15T00:00:00Z');

test('splits the remaining time into days, hours and minutes', () => {
  const countdown = getCountdown(RELEASE_TIME, Date.parse('2027-01-10T07:29:00Z'));

  expect(countdown).toEqual({ days: 4, hours: 16, minutes: 31 });
});

test('shows one minute during the last seconds', () => {
  expect(getCountdown(RELEASE_TIME, RELEASE_TIME - 1)).toEqual({ days: 0, hours: 0, minutes: 1 });
});

test('stops at zero after the target time', () => {
  const countdown = getCountdown(RELEASE_TIME, RELEASE_TIME + 90_000);

  expect(countdown).toEqual({ days: 0, hours: 0, minutes: 0 });
});

test('schedules the next update for the start of the next minute', () => {
  expect(getDelayToNextMinute(RELEASE_TIME + 45_000)).toBe(15_000);
});

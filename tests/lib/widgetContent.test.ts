import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { ACCOUNT_CASES, SCHEDULE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { getWidgetContent } from '@/lib/widgetContent';
import { createWidgetData } from '@/lib/widgetData';
import { createProgress } from '@/tests/support/progress';
import { RELEASE_TIME, WIDGET_DATA } from '@/tests/support/widgets';

const SOURCES = {
  language: 'en' as const,
  schedule: SCHEDULE,
  cases: ACCOUNT_CASES,
  latestProgress: undefined,
  deviceOffsetMs: 0,
};

test.each([
  [-1, 'countdown', 'truecrimestory://case/older-case'],
  [0, 'justReleased', 'truecrimestory://latest'],
  [millisecondsInDay, 'nothingScheduled', 'truecrimestory://case/older-case'],
])('%d ms after the last release the state is %s and a tap opens %s', (elapsedMs, state, url) => {
  expect(getWidgetContent(WIDGET_DATA, RELEASE_TIME + elapsedMs)).toMatchObject({
    release: { state },
    url,
  });
});

test('a day after a release the countdown moves to the next one', () => {
  const nextRelease = { releaseTime: RELEASE_TIME + millisecondsInWeek, caseNumber: 4 };
  const data = { ...WIDGET_DATA, releases: [...WIDGET_DATA.releases, nextRelease] };

  const { release } = getWidgetContent(data, RELEASE_TIME + millisecondsInDay);

  expect(release).toMatchObject({
    message: 'Case 04 opens in',
    releaseTime: nextRelease.releaseTime,
  });
});

test('with nothing read the widget links to the newest case', () => {
  const { reading } = getWidgetContent({ ...WIDGET_DATA, lastReadCase: null }, RELEASE_TIME);

  expect(reading).toMatchObject({
    title: 'Your first case is waiting',
    url: 'truecrimestory://latest',
  });
});

test('the text is in the language of the data', () => {
  const { release } = getWidgetContent({ ...WIDGET_DATA, language: 'de' }, RELEASE_TIME);

  expect(release.message).toBe('Fall 03 ist geöffnet');
});

test.each([
  ['older-case', 'justReleased'],
  ['weekly-case', 'countdown'],
])('on the day of weekly-case, a reader of %s sees the state %s', (caseId, state) => {
  const data = createWidgetData({ ...SOURCES, latestProgress: createProgress({ caseId }) });

  expect(getWidgetContent(data, Date.parse(WEEKLY_CASE.releaseAt)).release.state).toBe(state);
});

test('release times are converted to the device clock', () => {
  const { releases } = createWidgetData({ ...SOURCES, deviceOffsetMs: 60_000 });

  expect(releases.at(-1)).toEqual({ releaseTime: RELEASE_TIME - 60_000, caseNumber: 3 });
});

import { millisecondsInDay } from 'date-fns/constants';
import { createURL } from 'expo-linking';
import appConfig from '@/app.json';
import { i18n } from '@/lib/i18n';
import { formatTwoDigits } from '@/lib/numbers';
import type { WidgetContent, WidgetData } from '@/types/widgets';

const JUST_RELEASED_DURATION_MS = millisecondsInDay;

/** Names the scheme, because the Android build registers a second one for Google's redirect. */
function createAppUrl(path = ''): string {
  return createURL(path, { scheme: appConfig.expo.scheme });
}

function getReleaseContent(
  { language, releases }: WidgetData,
  now: number
): WidgetContent['release'] {
  const t = i18n.getFixedT(language);
  const release = releases.find(({ releaseTime }) => now < releaseTime + JUST_RELEASED_DURATION_MS);
  if (!release) {
    return {
      state: 'nothingScheduled',
      overline: t('home.countdown.inPreparation'),
      message: t('widget.nothingScheduled'),
      url: createAppUrl(),
    };
  }
  const number = formatTwoDigits(release.caseNumber);
  if (release.releaseTime <= now) {
    return {
      state: 'justReleased',
      overline: t('widget.justReleased'),
      message: t('notifications.release.title', { number }),
      url: createAppUrl('latest'),
    };
  }
  return {
    state: 'countdown',
    overline: t('home.countdown.sealed'),
    message: t('home.countdown.opensIn', { number }),
    releaseTime: release.releaseTime,
    url: createAppUrl(),
  };
}

function getReadingContent({ language, lastReadCase }: WidgetData): WidgetContent['reading'] {
  const t = i18n.getFixedT(language);
  if (!lastReadCase) {
    return {
      overline: t('widget.nothingRead.overline'),
      title: t('widget.nothingRead.title'),
      detail: t('widget.nothingRead.detail'),
      fraction: 0,
      url: createAppUrl('latest'),
    };
  }
  const { caseId, title, chapterNumber, percent } = lastReadCase;
  return {
    overline: t('home.continueReading'),
    title,
    detail: t('widget.position', { number: chapterNumber, percent }),
    fraction: percent / 100,
    url: createAppUrl(`case/${caseId}`),
  };
}

/** `now` is on the device clock. */
export function getWidgetContent(data: WidgetData, now: number): WidgetContent {
  const release = getReleaseContent(data, now);
  const reading = getReadingContent(data);
  return { release, reading, url: release.state === 'justReleased' ? release.url : reading.url };
}

/** Returns `now`, and each later time at which `getWidgetContent` changes. */
export function getWidgetUpdateTimes({ releases }: WidgetData, now: number): number[] {
  const changeTimes = releases
    .flatMap(({ releaseTime }) => [releaseTime, releaseTime + JUST_RELEASED_DURATION_MS])
    .filter((time) => time > now);
  return [now, ...new Set(changeTimes)].sort((first, second) => first - second);
}

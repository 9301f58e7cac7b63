import { millisecondsInDay } from 'date-fns/constants';
import { i18n } from '@/lib/i18n';
import { formatTwoDigits } from '@/lib/numbers';
import type { WidgetContent, WidgetData } from '@/types/widgets';

const JUST_RELEASED_DURATION_MS = millisecondsInDay;
const HOME_URL = 'truecrimestory://';
const LATEST_CASE_URL = `${HOME_URL}latest`;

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
      url: HOME_URL,
    };
  }
  const number = formatTwoDigits(release.caseNumber);
  if (release.releaseTime <= now) {
    return {
      state: 'justReleased',
      overline: t('widget.justReleased'),
      message: t('notifications.release.title', { number }),
      url: LATEST_CASE_URL,
    };
  }
  return {
    state: 'countdown',
    overline: t('home.countdown.sealed'),
    message: t('home.countdown.opensIn', { number }),
    releaseTime: release.releaseTime,
    url: HOME_URL,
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
      url: LATEST_CASE_URL,
    };
  }
  const { caseId, title, chapterNumber, percent } = lastReadCase;
  return {
    overline: t('home.continueReading'),
    title,
    detail: t('widget.position', { number: chapterNumber, percent }),
    fraction: percent / 100,
    url: `${HOME_URL}case/${caseId}`,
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

import { millisecondsInSecond } from 'date-fns/constants';
import { i18n } from '@/lib/i18n';
import type { Language } from '@/lib/languages';
import { formatTwoDigits } from '@/lib/numbers';
import { listReleases } from '@/lib/schedule';
import type { Schedule } from '@/types/api';
import type { ScheduledNotification } from '@/types/pushService';

/** iOS drops pending notifications beyond this count. */
const MAX_NOTIFICATION_COUNT = 64;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

function isInQuietHours(deviceTime: number): boolean {
  const localHour = new Date(deviceTime).getHours();
  return localHour >= QUIET_START_HOUR || localHour < QUIET_END_HOUR;
}

/** Returns one notification per future release. `deviceOffsetMs` is server minus device time. */
export function createReleaseNotifications(
  schedule: Schedule,
  language: Language,
  clock: { serverTime: number; deviceOffsetMs: number }
): ScheduledNotification[] {
  const t = i18n.getFixedT(language);
  return listReleases(schedule)
    .filter(({ releaseTime }) => releaseTime > clock.serverTime)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ releaseTime, caseNumber }) => {
      // iOS truncates to seconds, which would deliver before the release.
      const deliveryTime =
        Math.ceil((releaseTime - clock.deviceOffsetMs) / millisecondsInSecond) *
        millisecondsInSecond;
      return {
        id: `release-${releaseTime}`,
        title: t('notifications.release.title', { number: formatTwoDigits(caseNumber) }),
        body: t('notifications.release.body'),
        deliveryTime,
        isSilent: isInQuietHours(deliveryTime),
      };
    });
}

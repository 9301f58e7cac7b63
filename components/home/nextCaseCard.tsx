import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountdownDigits from '@/components/countdownDigits';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useNextRelease } from '@/hooks/useNextRelease';
import { formatCaseNumber } from '@/lib/caseNumber';

export default function NextCaseCard() {
  const { t } = useTranslation();
  const nextRelease = useNextRelease();
  if (nextRelease === undefined) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 rounded-card border border-dashed border-borderStrong px-4 py-3">
      <View className="grow basis-24 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={nextRelease ? Lock : Hourglass} size={13} color="accent" />
          <Text variant="overline" className="shrink">
            {t(nextRelease ? 'home.countdown.sealed' : 'home.countdown.inPreparation')}
          </Text>
        </View>
        <Text variant="caption">
          {nextRelease
            ? t('home.countdown.opensIn', { number: formatCaseNumber(nextRelease.caseNumber) })
            : t('home.countdown.nothingScheduled')}
        </Text>
      </View>
      {nextRelease && <CountdownDigits targetTime={nextRelease.releaseTime} />}
    </View>
  );
}

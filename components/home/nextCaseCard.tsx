import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountdownCard from '@/components/countdownCard';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useNextRelease } from '@/hooks/useNextRelease';
import { formatTwoDigits } from '@/lib/numbers';

export default function NextCaseCard() {
  const { t } = useTranslation();
  const nextRelease = useNextRelease();
  if (nextRelease === undefined) return null;

  return (
    <CountdownCard targetTime={nextRelease?.releaseTime}>
      <View className="grow basis-24 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={nextRelease ? Lock : Hourglass} size={13} color="accent" />
          <Text variant="overline" className="shrink">
            {t(nextRelease ? 'home.countdown.sealed' : 'home.countdown.inPreparation')}
          </Text>
        </View>
        <Text variant="caption">
          {nextRelease
            ? t('home.countdown.opensIn', { number: formatTwoDigits(nextRelease.caseNumber) })
            : t('home.countdown.nothingScheduled')}
        </Text>
      </View>
    </CountdownCard>
  );
}

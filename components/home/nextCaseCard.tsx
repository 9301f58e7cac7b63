import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import CountdownCard from '@/components/countdownCard';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useNextRelease } from '@/hooks/useNextRelease';
import { formatTwoDigits } from '@/lib/numbers';

/** Fits the icon and the longest one-word overline, "VERSIEGELT", at a font scale of 1. */
const MIN_LABEL_WIDTH = 106;

export default function NextCaseCard() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const nextRelease = useNextRelease();
  if (nextRelease === undefined) return null;

  return (
    <CountdownCard targetTime={nextRelease?.releaseTime}>
      <View
        testID="next-case-label"
        className="grow gap-1"
        style={{ flexBasis: MIN_LABEL_WIDTH * fontScale, maxWidth: '100%' }}>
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

import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import NextUnlockCard from '@/components/gate/nextUnlockCard';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import { GRID_GAP } from '@/lib/caseGrid';

/** The state of the weekly unlock. A guest has none, and a subscriber has no use for it. */
export default function UnlockStrip() {
  const { t } = useTranslation();
  const weeklyUnlock = useWeeklyUnlock();
  const isPremium = useIsPremium();
  if (!weeklyUnlock || isPremium) return null;

  return (
    <View style={{ padding: GRID_GAP / 2 }}>
      {weeklyUnlock.isAvailable ? (
        <View accessible className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3">
          <Icon icon={KeyRound} color="note" />
          <View className="flex-1 items-start">
            <Text>{t('unlock.available')}</Text>
            <Text variant="caption">{t('unlock.availableHint')}</Text>
          </View>
        </View>
      ) : (
        <NextUnlockCard nextAvailableAt={weeklyUnlock.nextAvailableAt} />
      )}
    </View>
  );
}

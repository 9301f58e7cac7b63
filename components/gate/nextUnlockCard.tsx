import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountdownCard from '@/components/countdownCard';
import Icon from '@/components/icon';
import Text from '@/components/text';

export default function NextUnlockCard({ nextAvailableAt }: { nextAvailableAt: string }) {
  const { t } = useTranslation();
  return (
    <CountdownCard targetTime={Date.parse(nextAvailableAt)}>
      <View className="grow basis-32 items-start gap-0.5">
        <Text variant="bodyStrong">{t('unlock.next')}</Text>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={KeyRound} size={14} color="note" />
          <Text variant="caption" className="shrink">
            {t('unlock.usedCaption')}
          </Text>
        </View>
      </View>
    </CountdownCard>
  );
}

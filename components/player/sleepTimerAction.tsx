import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import PlayerAction from '@/components/player/playerAction';
import { useSleepMinutesLeft } from '@/hooks/player/usePlayback';
import type { SleepTimer } from '@/lib/playback';

export default function SleepTimerAction({
  sleepTimer,
  onPress,
}: {
  sleepTimer: SleepTimer;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const minutesLeft = useSleepMinutesLeft();

  function getValue(): string | undefined {
    if (sleepTimer === 'chapterEnd') return t('player.sleep.chapterEnd');
    return minutesLeft === null ? undefined : t('player.sleep.left', { count: minutesLeft });
  }

  return (
    <PlayerAction
      icon={Moon}
      label={t('player.sleep.title')}
      value={getValue()}
      onPress={onPress}
    />
  );
}

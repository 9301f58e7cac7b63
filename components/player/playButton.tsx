import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import Icon from '@/components/icon';
import { colors } from '@/lib/colors';
import { usePlaybackController } from '@/providers/playback';
import { isRunning, type PlaybackStatus } from '@/store/playbackSlice';

const SIZES = {
  large: { className: 'size-[72px] bg-accentFill', iconSize: 30, color: 'onAccent' },
  small: { className: 'size-11', iconSize: 22, color: 'text' },
} as const;

/** Plays or pauses. While buffering it shows a spinner, and still pauses. */
export default function PlayButton({
  status,
  size,
}: {
  status: PlaybackStatus;
  size: keyof typeof SIZES;
}) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const { className, iconSize, color } = SIZES[size];
  const canPause = isRunning(status);
  return (
    <Pressable
      role="button"
      aria-label={t(canPause ? 'player.pause' : 'player.play')}
      aria-busy={status === 'buffering'}
      onPress={canPause ? controller.pause : controller.play}
      className={`items-center justify-center rounded-full active:opacity-70 ${className}`}>
      {status === 'buffering' ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={canPause ? Pause : Play} size={iconSize} color={color} isFilled />
      )}
    </Pressable>
  );
}

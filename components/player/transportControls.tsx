import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import IconButton from '@/components/iconButton';
import PlayButton from '@/components/player/playButton';
import Text from '@/components/text';
import { SKIP_SEC } from '@/lib/playback';
import { usePlaybackController } from '@/providers/playback';
import type { Playback } from '@/store/playbackSlice';

function SkipButton({ direction }: { direction: 'back' | 'forward' }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isBack = direction === 'back';
  return (
    <Pressable
      role="button"
      aria-label={t(`player.skip.${direction}`, { count: SKIP_SEC })}
      onPress={() => controller.skipBy(isBack ? -SKIP_SEC : SKIP_SEC)}
      className="size-12 items-center justify-center active:opacity-60">
      <Icon icon={isBack ? RotateCcw : RotateCw} size={36} isDirectional />
      <Text variant="captionStrong" language="en" allowFontScaling={false} className="absolute">
        {SKIP_SEC}
      </Text>
    </Pressable>
  );
}

export default function TransportControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const { caseDetail, chapterIndex, status } = playback;
  return (
    <View className="mb-2 flex-row items-center justify-between">
      <IconButton
        icon={SkipBack}
        size={24}
        isDirectional
        label={t('reader.previousChapter')}
        isDisabled={chapterIndex === 0}
        onPress={() => controller.openChapter(chapterIndex - 1)}
      />
      <SkipButton direction="back" />
      <PlayButton status={status} size="large" />
      <SkipButton direction="forward" />
      <IconButton
        icon={SkipForward}
        size={24}
        isDirectional
        label={t('reader.nextChapter')}
        isDisabled={chapterIndex === caseDetail.chapters.length - 1}
        onPress={() => controller.openChapter(chapterIndex + 1)}
      />
    </View>
  );
}

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CoverImage from '@/components/case/coverImage';
import IconButton from '@/components/iconButton';
import PlayButton from '@/components/player/playButton';
import Text from '@/components/text';
import { usePlayback, usePositionSec, useSpeed } from '@/hooks/player/usePlayback';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import { openPlayer } from '@/lib/navigation';
import { formatDuration } from '@/lib/playback';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import { usePlaybackController } from '@/providers/playback';
import { useAppSelector } from '@/store/hooks';
import { getChapterTitle, selectHasMiniPlayer, type Playback } from '@/store/playbackSlice';

function TimeLeft({ durationSec }: { durationSec: number }) {
  const { t } = useTranslation();
  const speed = useSpeed();
  const time = formatDuration(durationSec - usePositionSec(durationSec));
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={{ fontVariant: ['tabular-nums'] }}>
      {t('player.mini.timeLeft', { time, speed })}
    </Text>
  );
}

function StatusLine({ playback: { status, track } }: { playback: Playback }) {
  const { t } = useTranslation();
  if (status === 'failed' || status === 'locked' || status === 'ended') {
    return (
      <Text
        variant="caption"
        color={status === 'ended' ? 'textMuted' : 'note'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {t(`player.mini.${status}`)}
      </Text>
    );
  }
  if (!track)
    return (
      <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {t('common.loading')}
      </Text>
    );
  return <TimeLeft durationSec={track.durationSec} />;
}

/** A bar in the layout's flow, so that it covers nothing. */
export default function MiniPlayer({ bottomInset = 0 }: { bottomInset?: number }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const controller = usePlaybackController();
  const playback = usePlayback();
  const isVisible = useAppSelector(selectHasMiniPlayer);
  if (!playback || !isVisible) return null;

  const { caseDetail, status } = playback;
  const title = getChapterTitle(playback);
  return (
    <View
      className="items-center border-y border-white/5 bg-chrome"
      style={{
        paddingBottom: bottomInset,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}>
      <View className="w-full flex-row items-center pe-2.5" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <Pressable
          role="button"
          aria-label={t('player.mini.open', { title })}
          onPress={openPlayer}
          className="flex-1 flex-row items-center gap-3 py-2 pe-2 ps-gutter active:opacity-60">
          <View className="size-10 overflow-hidden rounded-md bg-surface">
            <CoverImage url={caseDetail.cover.thumbnailUrl} />
          </View>
          <View className="flex-1 items-start">
            <Text
              variant="bodyStrong"
              language={caseDetail.language}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {title}
            </Text>
            <StatusLine playback={playback} />
          </View>
        </Pressable>
        {status !== 'locked' && <PlayButton status={status} size="small" />}
        <IconButton icon={X} label={t('player.mini.close')} onPress={controller.close} />
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Text from '@/components/text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { openVerdict } from '@/lib/navigation';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import { usePlaybackController } from '@/providers/playback';
import type { Playback } from '@/store/playbackSlice';

function Notice({
  message,
  actionLabel,
  onPress,
}: {
  message: string;
  actionLabel: string;
  onPress: () => void;
}) {
  return (
    <View className="flex-row items-center rounded-card bg-surface py-1 pe-1 ps-4">
      <Text role="alert" variant="caption" color="text" className="flex-1 py-1">
        {message}
      </Text>
      <Button
        label={actionLabel}
        variant="link"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="max-w-[50%]"
        onPress={onPress}
      />
    </View>
  );
}

/** What to do after a failed load, and after the last chapter. */
export default function PlaybackNotice({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isOffline = useIsOffline();

  if (playback.status === 'failed') {
    const message = t(isOffline ? 'player.failedOffline' : 'player.failed');
    return <Notice message={message} actionLabel={t('common.retry')} onPress={controller.play} />;
  }
  if (playback.status === 'ended') {
    return (
      <Notice
        message={t('player.ended.message')}
        actionLabel={t('player.ended.action')}
        onPress={() => openVerdict(playback.caseDetail.id)}
      />
    );
  }
  return null;
}

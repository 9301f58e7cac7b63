import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Slider from '@/components/slider';
import Text from '@/components/text';
import { usePositionSec } from '@/hooks/player/usePlayback';
import { formatDuration, SKIP_SEC } from '@/lib/playback';
import { usePlaybackController } from '@/providers/playback';

const TIME_STYLE = { fontVariant: ['tabular-nums' as const], writingDirection: 'ltr' as const };

/** `durationSec` is 0 until the chapter's track is known. */
export default function AudioSeekBar({ durationSec }: { durationSec: number }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const playerSec = usePositionSec(durationSec);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = Math.min(draggedSec ?? playerSec, durationSec);
  const elapsed = formatDuration(positionSec);

  function handleCommit(chosenSec: number) {
    controller.seekTo(chosenSec);
    setDraggedSec(null);
  }

  return (
    <View className="-mt-2">
      <Slider
        label={t('player.position')}
        value={positionSec}
        valueText={t('player.positionValue', { elapsed, duration: formatDuration(durationSec) })}
        maximum={durationSec}
        accessibilityStep={SKIP_SEC}
        onSlide={setDraggedSec}
        onCommit={handleCommit}
      />
      <View aria-hidden className="pointer-events-none -mt-2.5 flex-row justify-between">
        <Text variant="caption" style={TIME_STYLE}>
          {elapsed}
        </Text>
        <Text variant="caption" style={TIME_STYLE}>
          {durationSec > 0 && `−${formatDuration(durationSec - positionSec)}`}
        </Text>
      </View>
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Slider from '@/components/slider';
import Text from '@/components/text';
import { useOffsetPercent } from '@/hooks/reader/useOffsetPercent';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';

export default function SeekBar({
  liveOffset,
  readingMinutes,
  onSeek,
}: {
  liveOffset: SharedValue<number>;
  readingMinutes: number;
  onSeek: (offset: number) => void;
}) {
  const { t } = useTranslation();
  const pagePercent = useOffsetPercent(liveOffset);
  // The dragged value is shown until the page has moved, so the thumb does not jump back first.
  const [drag, setDrag] = useState<{ pagePercent: number; percent: number } | null>(null);
  if (drag && drag.pagePercent !== pagePercent) setDrag(null);
  const percent = drag?.percent ?? pagePercent;
  const minutesLeft = Math.ceil((readingMinutes * (100 - percent)) / 100);
  const valueText =
    minutesLeft > 0
      ? t('reader.timeLeft', { percent, count: minutesLeft })
      : t('common.percent', { value: percent });

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Slider
          label={t('reader.position')}
          value={percent}
          valueText={valueText}
          maximum={100}
          accessibilityStep={10}
          onSlide={(draggedPercent) => setDrag({ pagePercent, percent: draggedPercent })}
          onCommit={(chosenPercent) => onSeek(chosenPercent / 100)}
        />
      </View>
      <View aria-hidden className="min-w-[104px] max-w-[55%] items-end">
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {valueText}
        </Text>
      </View>
    </View>
  );
}

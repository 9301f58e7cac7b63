import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Text from '@/components/text';
import { useSpeed } from '@/hooks/player/usePlayback';
import { mergeClassNames } from '@/lib/classNames';
import { SPEEDS } from '@/lib/playback';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import { usePlaybackController } from '@/providers/playback';

export default function SpeedOptions() {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const selectedSpeed = useSpeed();
  return (
    <View role="radiogroup" aria-label={t('player.speed')} className="flex-row flex-wrap gap-1.5">
      {SPEEDS.map((speed) => {
        const isSelected = speed === selectedSpeed;
        return (
          <Pressable
            key={speed}
            role="radio"
            aria-checked={isSelected}
            onPress={() => controller.setSpeed(speed)}
            className={mergeClassNames(
              'min-h-11 min-w-[18%] grow items-center justify-center rounded-xl border active:opacity-70',
              isSelected ? 'border-accentFill bg-accentFill' : 'border-borderStrong'
            )}>
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t('player.speedValue', { speed })}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

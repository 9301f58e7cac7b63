import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import { colors } from '@/lib/colors';
import type { Language } from '@/lib/languages';

const BAR_ANIMATION_DURATION_MS = 300;

function ResultBar({ percent, color }: { percent: number; color: string }) {
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: BAR_ANIMATION_DURATION_MS }));
  }, [animatedPercent, percent]);

  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-surfaceRaised">
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}

export default function ResultRow({
  label,
  language,
  percent,
  isOwnChoice,
}: {
  label: string;
  language: Language;
  /** Undefined while the counts are unknown. */
  percent: number | undefined;
  isOwnChoice: boolean;
}) {
  const { t } = useTranslation();
  const percentText = percent === undefined ? '' : t('common.percent', { value: percent });
  const labelParts = [label, percentText, isOwnChoice && t('verdict.ownChoice')];

  return (
    <View
      accessible
      role="listitem"
      aria-label={labelParts.filter(Boolean).join(', ')}
      className={mergeClassNames(
        'gap-2.5 rounded-card border bg-surface px-4 pb-3.5 pt-3',
        isOwnChoice ? 'border-accent' : 'border-surface'
      )}>
      <View className="flex-row items-center gap-2">
        {isOwnChoice && <Icon icon={CircleCheck} size={18} color="accent" />}
        <Text language={language} className="shrink">
          {label}
        </Text>
        <View className="min-w-12 grow items-end">
          <Text variant="bodyStrong">{percentText}</Text>
        </View>
      </View>
      <ResultBar percent={percent ?? 0} color={isOwnChoice ? colors.accent : colors.textMuted} />
    </View>
  );
}

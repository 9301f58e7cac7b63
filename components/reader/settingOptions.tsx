import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

/** A labeled radio group of tiles, each with a sample above its name. */
export default function SettingOptions<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: {
  label: string;
  options: { value: Value; label: string; sample: ReactNode; backgroundColor?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <Text variant="caption">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, label: optionLabel, sample, backgroundColor }) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={optionLabel}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={{ backgroundColor }}
            className={mergeClassNames(
              'min-w-[30%] grow items-center gap-0.5 rounded-card border p-2 active:opacity-70',
              value === selectedValue ? 'border-accent' : 'border-borderStrong'
            )}>
            <View className="min-h-7 justify-center">{sample}</View>
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={value === selectedValue ? 'accent' : 'textMuted'}>
              {optionLabel}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

import { Pressable, View } from 'react-native';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import type { Language } from '@/lib/languages';

export default function BallotOption({
  label,
  language,
  isSelected,
  onSelect,
}: {
  label: string;
  language: Language;
  isSelected: boolean;
  onSelect: () => void;
}) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={onSelect}
      className={mergeClassNames(
        'min-h-[64px] flex-row items-center gap-3 rounded-card border bg-surface px-4 py-3 active:opacity-70',
        isSelected ? 'border-accent' : 'border-border'
      )}>
      <View
        className={mergeClassNames(
          'size-[22px] items-center justify-center rounded-full border-[1.5px]',
          isSelected ? 'border-accent' : 'border-textMuted'
        )}>
        {isSelected && <View className="size-[11px] rounded-full bg-accent" />}
      </View>
      <Text language={language} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

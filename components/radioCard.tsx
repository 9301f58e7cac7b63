import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from '@/lib/classNames';
import type { Language } from '@/lib/languages';

/** One option of a radio group. Screen readers read `label` in place of `children`. */
export default function RadioCard({
  label,
  language,
  isSelected,
  onSelect,
  children,
}: {
  label: string;
  language?: Language;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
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
      {children}
    </Pressable>
  );
}

import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Sheet from '@/components/sheet';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import type { Language } from '@/lib/languages';

type Option<Value> = {
  value: Value;
  label: string;
  /** Overrides the sheet's `language`. */
  labelLanguage?: Language;
  prefix?: string;
  detail?: string;
};

/** A sheet with one radio group. Choosing an option closes it. */
export default function OptionSheet<Value extends string | number | null>({
  isOpen,
  title,
  options,
  language,
  selectedValue,
  onSelect,
  onClose,
}: {
  isOpen: boolean;
  title: string;
  options: Option<Value>[];
  /** The language of the labels, if they are case content. */
  language?: Language;
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}) {
  function selectOption(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Text role="heading" variant="heading" className="self-start pb-2">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, labelLanguage = language, prefix, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={String(value)}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityLanguage={labelLanguage}
              onPress={() => selectOption(value)}
              className={mergeClassNames(
                '-mx-2 min-h-[52px] flex-row items-center gap-4 rounded-card p-3 active:opacity-60',
                isSelected && 'bg-white/5'
              )}>
              {!!prefix && (
                <Text variant="overline" color={isSelected ? 'accent' : 'textMuted'}>
                  {prefix}
                </Text>
              )}
              <View className="flex-1 items-start">
                <Text variant={isSelected ? 'bodyStrong' : 'body'} language={labelLanguage}>
                  {label}
                </Text>
              </View>
              {!!detail && <Text variant="caption">{detail}</Text>}
              <View className="w-5">
                {isSelected && <Icon icon={Check} size={20} color="accent" />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}

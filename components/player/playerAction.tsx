import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

/** One of the buttons at the bottom of the Player. */
export default function PlayerAction({
  icon,
  label,
  value,
  isDisabled = false,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  /** Shown in the accent color instead of `label`. */
  value?: string;
  isDisabled?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'min-w-14 shrink grow items-center gap-1 px-1 py-2 active:opacity-60',
        isDisabled && 'opacity-40'
      )}>
      <Icon icon={icon} color={value ? 'accent' : 'text'} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        color={value ? 'accent' : 'textMuted'}
        className="text-center">
        {value ?? label}
      </Text>
    </Pressable>
  );
}

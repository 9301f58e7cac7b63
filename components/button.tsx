import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import { colors } from '@/lib/colors';

const VARIANTS = {
  primary: { className: 'bg-accentFill', color: 'onAccent' },
  outline: { className: 'border border-borderStrong', color: 'text' },
  plain: { className: '', color: 'text' },
  link: { className: 'min-h-11 px-3', color: 'accent' },
} as const;

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconDirectional = false,
  isDisabled = false,
  isBusy = false,
  maxFontSizeMultiplier,
  className,
}: {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isIconDirectional?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
  className?: string;
}) {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-5 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon icon={icon} size={18} color={color} isDirectional={isIconDirectional} />
      )}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

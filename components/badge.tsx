import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

const VARIANTS = {
  accent: { className: 'bg-accentFill', color: 'onAccent' },
  note: { className: 'bg-note', color: 'background' },
  outline: { className: 'border border-borderStrong bg-background/90', color: 'text' },
} as const;

export default function Badge({
  label,
  variant,
  icon,
}: {
  label: string;
  variant: keyof typeof VARIANTS;
  icon?: LucideIcon;
}) {
  const { className, color } = VARIANTS[variant];
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-[3px]',
        className
      )}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}

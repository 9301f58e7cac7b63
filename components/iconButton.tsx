import type { ComponentProps } from 'react';
import { Pressable } from 'react-native';
import Icon from '@/components/icon';
import { mergeClassNames } from '@/lib/classNames';

export default function IconButton({
  label,
  onPress,
  isDisabled = false,
  className,
  ...iconProps
}: ComponentProps<typeof Icon> & {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  className?: string;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        isDisabled && 'opacity-30',
        className
      )}>
      <Icon {...iconProps} />
    </Pressable>
  );
}

import { Pressable, type PressableProps } from 'react-native';
import Text from '@/components/text';

/** A small text button or link at the foot of a screen. */
export default function FooterAction({
  label,
  ...pressableProps
}: PressableProps & { label: string }) {
  return (
    <Pressable className="min-h-11 justify-center px-3 active:opacity-60" {...pressableProps}>
      <Text variant="caption" color={pressableProps.disabled ? 'textMuted' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

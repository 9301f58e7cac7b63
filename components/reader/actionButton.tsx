import { Pressable } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { ReaderAction } from '@/types/reader';

/** An icon above its label. */
export default function ActionButton({ label, onPress, ...iconProps }: ReaderAction) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-w-14 items-center gap-1 px-2 py-3 active:opacity-60">
      <Icon {...iconProps} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} color={iconProps.color}>
        {label}
      </Text>
    </Pressable>
  );
}

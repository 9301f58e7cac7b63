import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';

function Toast({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  return (
    // The toast covers the header, whose buttons must still take touches.
    <View
      testID="toast"
      pointerEvents="none"
      className="items-center px-gutter"
      style={{ paddingTop: insets.top + 8 }}>
      <View
        role="alert"
        className={mergeClassNames(
          'max-w-lg rounded-card px-5 py-3',
          message.type === 'danger'
            ? 'bg-accentFill'
            : 'border border-textMuted/40 bg-surfaceRaised'
        )}>
        <Text color="onAccent" className="text-center">
          {message.message}
        </Text>
      </View>
    </View>
  );
}

export default function ToastHost() {
  return <FlashMessage position="top" duration={3500} MessageComponent={Toast} />;
}

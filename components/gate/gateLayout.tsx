import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** What the guest's gate and the account's gate share. `children` are the actions. */
export default function GateLayout({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <View className="w-full max-w-md items-center gap-2 self-center">
      <Icon icon={Lock} size={34} color="note" />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      <View className="mt-3 gap-1 self-stretch">{children}</View>
    </View>
  );
}

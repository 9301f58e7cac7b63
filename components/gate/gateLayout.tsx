import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import IconHeading from '@/components/iconHeading';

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
      <IconHeading icon={Lock} iconColor="note" title={title} message={message} />
      <View className="mt-3 gap-1 self-stretch">{children}</View>
    </View>
  );
}

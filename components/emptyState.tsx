import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** Fills a screen that has no content to show. `children` are the buttons that lead on. */
export default function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}) {
  return (
    // Inside a list, a bounce here would take the gesture from the list's pull to refresh.
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center px-8 py-10">
      <View className="w-full max-w-sm items-center gap-2">
        <View className="mb-3 size-[72px] items-center justify-center rounded-full bg-surface">
          <Icon icon={icon} size={30} color="textMuted" />
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        )}
        {!!children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
      </View>
    </ScrollView>
  );
}

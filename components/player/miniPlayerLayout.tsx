import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import MiniPlayer from '@/components/player/miniPlayer';
import { useAppSelector } from '@/store/hooks';
import { selectHasMiniPlayer } from '@/store/playbackSlice';

/** Shows the mini player below a screen. It takes the bottom inset, so the screen's becomes 0. */
export default function MiniPlayerLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const hasMiniPlayer = useAppSelector(selectHasMiniPlayer);
  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={hasMiniPlayer ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      <MiniPlayer bottomInset={insets.bottom} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

/** Offline, shows a strip above `children`. It takes the top inset, so theirs becomes 0. */
export default function OfflineStrip({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      {isOffline && (
        <View
          accessible
          role="status"
          aria-live="polite"
          className="bg-surfaceRaised"
          style={{ paddingTop: insets.top }}>
          <Text
            variant="caption"
            color="text"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className="px-gutter py-1.5 text-center">
            {t('sync.offline')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOffline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ToastHost from '@/components/toastHost';
import { colors } from '@/lib/colors';
import { FONT_ASSETS } from '@/lib/fonts';
import { i18n } from '@/lib/i18n';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

// A screen that a link opens has Home beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <BottomSheetModalProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </BottomSheetModalProvider>
          <ToastHost />
          <StatusBar style="light" />
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

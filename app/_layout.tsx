import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SystemBars } from 'react-native-edge-to-edge';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import DirectionSwitchOverlay from '@/components/directionSwitchOverlay';
import { RootErrorBoundary, ScreenErrorBoundary } from '@/components/errorBoundaries';
import AccountGateSheet from '@/components/gate/accountGateSheet';
import OfflineStrip from '@/components/offlineStrip';
import MiniPlayerLayout from '@/components/player/miniPlayerLayout';
import SheetHost from '@/components/sheetHost';
import SystemUpdates from '@/components/systemUpdates';
import ToastHost from '@/components/toastHost';
import { colors } from '@/lib/colors';
import { FONT_ASSETS } from '@/lib/fonts';
import { i18n } from '@/lib/i18n';
import { AccountGateProvider } from '@/providers/accountGate';
import { DataProvider } from '@/providers/data';
import { PlaybackProvider } from '@/providers/playback';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** The tab layout shows the mini player above its tab bar. */
const ROUTES_WITH_OWN_PLAYER = ['(tabs)', 'player'];

export const unstable_settings = {
  // A screen that a link opens has Home beneath it.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};

export const ErrorBoundary = RootErrorBoundary;

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <I18nextProvider i18n={i18n}>
        <DataProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</DataProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Mounts when the fonts and the stored state have loaded. */
function RootNavigator() {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <AccountGateProvider>
        <PlaybackProvider>
          <SheetHost>
            <OfflineStrip>
              <Stack
                // From iOS 26 a back swipe can start anywhere, and takes drags from sliders and pagers.
                screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
                screenLayout={({ route, children }) =>
                  ROUTES_WITH_OWN_PLAYER.includes(route.name) ? (
                    children
                  ) : (
                    <MiniPlayerLayout>{children}</MiniPlayerLayout>
                  )
                }>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen
                  name="player"
                  options={{
                    animation: 'slide_from_bottom',
                    gestureDirection: 'vertical',
                    fullScreenGestureEnabled: true,
                  }}
                />
              </Stack>
            </OfflineStrip>
            <AccountGateSheet />
          </SheetHost>
          <DirectionSwitchOverlay />
        </PlaybackProvider>
      </AccountGateProvider>
      <SystemUpdates />
      <ToastHost />
      <SystemBars style="light" />
    </ThemeProvider>
  );
}

import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import Header from '@/components/header';
import Screen from '@/components/screen';
import { FONT_ASSETS } from '@/lib/fonts';
import { useServices } from '@/providers/services';

function CrashState({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter?.reportError(error), [crashReporter, error]);

  return (
    <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}

/** Replaces the screen that threw. Navigation and playback continue. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <Screen>
      <Header />
      <CrashState {...props} />
    </Screen>
  );
}

/** Replaces the root layout, so it can use neither the data layer nor navigation. */
export function RootErrorBoundary(props: ErrorBoundaryProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => SplashScreen.hide(), []);

  return <Screen>{(areFontsLoaded || fontError) && <CrashState {...props} />}</Screen>;
}

import { useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { SAVE_DELAY_MS } from '@/hooks/reader/useDeferredSave';
import { useWritingDirection } from '@/hooks/useLanguage';
import type { WritingDirection } from '@/lib/languages';
import { getOpenScreens, reopenScreens } from '@/lib/openScreens';
import { useDataLayer } from '@/providers/data';
import { usePlaybackController } from '@/providers/playback';
import { useServices } from '@/providers/services';
import { consumeReloadSnapshot, saveReloadSnapshot } from '@/store/reloadSnapshot';

/** Lets the reader save its position, and the action that waited for a sign-in run. */
export const RELOAD_DELAY_MS = SAVE_DELAY_MS + 100;
/** A reload would interrupt a sign-in or a purchase. */
const UNINTERRUPTIBLE_PATHNAMES = ['/sign-in', '/paywall'];

function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/**
 * Reloads the app when the language needs the other layout direction, and restores the screens
 * afterwards. Returns whether a reload is imminent.
 */
export function useDirectionSwitch(): boolean {
  const { layoutDirection } = useServices();
  const { saveState } = useDataLayer();
  const playbackController = usePlaybackController();
  const navigation = useNavigationContainerRef();
  const pathname = usePathname();
  const isInBackground = useIsInBackground();
  const direction = useWritingDirection();
  const [isRestored, setIsRestored] = useState(false);
  // If the reload for a direction failed or had no effect, another one would loop.
  const [attemptedDirection, setAttemptedDirection] = useState<WritingDirection | null>(null);

  useEffect(() => {
    async function restoreScreens() {
      const snapshot = await consumeReloadSnapshot();
      if (!snapshot) return;
      setAttemptedDirection(snapshot.direction);
      reopenScreens(snapshot.screens);
    }
    // Without a readable snapshot, the app stays on its first screen.
    restoreScreens()
      .catch(() => undefined)
      .finally(() => setIsRestored(true));
  }, []);

  const reloadApp = useEffectEvent(async () => {
    try {
      await playbackController.suspendForReload();
      if (!(await saveState())) throw new Error('A reload would lose the unsaved state.');
      await saveReloadSnapshot({ direction, screens: getOpenScreens(navigation.getRootState()) });
      await layoutDirection.reloadWithDirection(direction);
    } catch {
      // The app stays usable in the old direction, and the next start tries again.
      setAttemptedDirection(direction);
    }
  });

  const isReloadDue =
    isRestored &&
    direction !== layoutDirection.getDirection() &&
    direction !== attemptedDirection &&
    !isInBackground &&
    !UNINTERRUPTIBLE_PATHNAMES.includes(pathname);

  useEffect(() => {
    if (!isReloadDue) return;
    const timeout = setTimeout(() => void reloadApp(), RELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isReloadDue]);

  return isReloadDue;
}

import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useDataLayer } from '@/providers/data';
import { useServices } from '@/providers/services';
import { createPlaybackController, type PlaybackController } from '@/store/playback/controller';

const PlaybackContext = createContext<PlaybackController | null>(null);

/** Mounted above the navigator, so that playback outlives every screen. */
export function PlaybackProvider({ children }: { children: ReactNode }) {
  const dataLayer = useDataLayer();
  const { audioPlayer } = useServices();
  const [controller] = useState(() => createPlaybackController(dataLayer, audioPlayer));

  useEffect(() => controller.start(), [controller]);

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

/** The returned object never changes, so reading it causes no render. */
export function usePlaybackController(): PlaybackController {
  const controller = use(PlaybackContext);
  if (!controller) {
    throw new Error('usePlaybackController must be called inside a PlaybackProvider.');
  }
  return controller;
}

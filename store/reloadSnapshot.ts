import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WritingDirection } from '@/lib/languages';
import type { OpenScreen } from '@/lib/openScreens';

const SNAPSHOT_STORAGE_KEY = 'reloadSnapshot';

/** What the app passes to its next start when it reloads for another layout direction. */
type ReloadSnapshot = { direction: WritingDirection; screens: OpenScreen[] };

export async function saveReloadSnapshot(snapshot: ReloadSnapshot): Promise<void> {
  await AsyncStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
}

/** Returns the snapshot and deletes it, so that only one start uses it. */
export async function consumeReloadSnapshot(): Promise<ReloadSnapshot | null> {
  const json = await AsyncStorage.getItem(SNAPSHOT_STORAGE_KEY);
  if (json === null) return null;
  await AsyncStorage.removeItem(SNAPSHOT_STORAGE_KEY);
  return JSON.parse(json);
}

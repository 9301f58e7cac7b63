import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

/** Android cannot read a row over 2 MB. A UTF-16 code unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 250_000;
/** A key's value starts with this if the rest of it is the list of its chunks' keys. */
const CHUNK_LIST_PREFIX = 'chunks:';

type Entry = [key: string, value: string];

/** Returns no chunk for a value that fits one row. */
function createChunks([key, value]: Entry): Entry[] {
  if (value.length <= MAX_CHUNK_LENGTH) return [];
  return Array.from({ length: Math.ceil(value.length / MAX_CHUNK_LENGTH) }, (_, index) => [
    `${key}#${nanoid()}`,
    // JSON escapes the halves of a surrogate pair that the slice splits.
    JSON.stringify(value.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH)),
  ]);
}

/** Returns null if the value is missing or one of its chunks is corrupt. */
export async function readChunkedItem(key: string): Promise<string | null> {
  const value = await AsyncStorage.getItem(key);
  if (!value?.startsWith(CHUNK_LIST_PREFIX)) return value;
  const chunkKeys = value.slice(CHUNK_LIST_PREFIX.length).split(',');
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  try {
    return chunks.map((chunk) => JSON.parse(chunk ?? '')).join('');
  } catch {
    return null;
  }
}

/**
 * Returns a function that stores values of any length. New chunks are written before the list that
 * refers to them, so an interrupted write leaves the previous value readable.
 */
export function createChunkedWriter(): (entries: Entry[]) => Promise<void> {
  // Spares the usual write, which has no chunk, a listing of all keys.
  const keysWithoutChunks = new Set<string>();

  async function removeStaleChunks(key: string, chunkKeys: string[]): Promise<void> {
    if (keysWithoutChunks.has(key)) return;
    const staleKeys = (await AsyncStorage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(`${key}#`) && !chunkKeys.includes(storedKey)
    );
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
    if (chunkKeys.length === 0) keysWithoutChunks.add(key);
  }

  return async (entries) => {
    const items = [];
    for (const [key, value] of entries) {
      const chunks = createChunks([key, value]);
      const chunkKeys = chunks.map(([chunkKey]) => chunkKey);
      if (chunks.length > 0) {
        keysWithoutChunks.delete(key);
        await AsyncStorage.multiSet(chunks);
      }
      const storedValue = chunks.length > 0 ? CHUNK_LIST_PREFIX + chunkKeys.join(',') : value;
      items.push({ key, storedValue, chunkKeys });
    }
    await AsyncStorage.multiSet(items.map(({ key, storedValue }): Entry => [key, storedValue]));
    for (const { key, chunkKeys } of items) await removeStaleChunks(key, chunkKeys);
  };
}

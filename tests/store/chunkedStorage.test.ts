import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChunkedWriter, readChunkedItem } from '@/store/chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const KEY = 'store.highlights';
/** 3.5 MB, with surrogate pairs at chunk boundaries. */
const LARGE_VALUE = '灯𠮷'.repeat(500_000);

test("a large value is stored in rows within Android's limit", async () => {
  await createChunkedWriter()([[KEY, LARGE_VALUE]]);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const rowSizes = rows.map(([, value]) => new TextEncoder().encode(value ?? '').length);
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('a large value is read back unchanged', async () => {
  await createChunkedWriter()([[KEY, LARGE_VALUE]]);

  expect((await readChunkedItem(KEY)) === LARGE_VALUE).toBe(true);
});

test('a small value leaves no chunk of the value that it replaces', async () => {
  await createChunkedWriter()([[KEY, LARGE_VALUE]]);

  await createChunkedWriter()([[KEY, '{}']]);

  expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
});

test('a write that fails after its chunks leaves the previous value', async () => {
  const writeEntries = createChunkedWriter();
  await writeEntries([[KEY, LARGE_VALUE]]);
  const multiSet = jest.mocked(AsyncStorage.multiSet);
  multiSet
    .mockImplementationOnce(multiSet.getMockImplementation()!)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(writeEntries([[KEY, `new${LARGE_VALUE}`]])).rejects.toThrow('Disk full');

  expect((await readChunkedItem(KEY)) === LARGE_VALUE).toBe(true);
});

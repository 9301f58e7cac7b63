import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryTokenStorage } from '@/dev/standIns/memoryTokenStorage';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import { createStateSaver, loadState } from '@/store/persistence';
import { signedIn } from '@/store/sessionSlice';
import { createAppStore } from '@/store/store';

const QUEUED_WRITE = {
  id: 'write-1',
  userId: 'user-1',
  kind: 'progress',
  recordId: 'case-1',
  payload: { caseId: 'case-1', chapterIndex: 0, offset: 0.5 },
  updatedAt: '2027-01-11T12:00:00.000Z',
};

function storeValue(key: string, value: unknown, version = 1) {
  return AsyncStorage.setItem(key, JSON.stringify({ version, value }));
}

test('a corrupt value does not affect the write queue', async () => {
  await storeValue('store.writeQueue', [QUEUED_WRITE]);
  await AsyncStorage.setItem('store.progress', '{"version":1,"val');

  const state = await loadState(createMemoryTokenStorage());

  expect(state.writeQueue).toEqual([QUEUED_WRITE]);
});

test('a corrupt queue entry does not drop the others', async () => {
  await storeValue('store.writeQueue', [{ ...QUEUED_WRITE, payload: null }, QUEUED_WRITE]);

  const state = await loadState(createMemoryTokenStorage());

  expect(state.writeQueue).toEqual([QUEUED_WRITE]);
});

test.each([
  ['an invalid value', { ...DEFAULT_PREFERENCES, textSize: 99 }, 1],
  ['another format version', { ...DEFAULT_PREFERENCES, textSize: 20 }, 2],
])('preferences with %s fall back to the defaults', async (_, preferences, version) => {
  await storeValue('store.preferences', preferences, version);

  const state = await loadState(createMemoryTokenStorage());

  expect(state.preferences).toEqual(DEFAULT_PREFERENCES);
});

test('a token left by an earlier installation is not a session', async () => {
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.setToken('old-token');

  const state = await loadState(tokenStorage);

  expect(state.session).toEqual({ userId: null, token: null });
});

test('an unreadable token counts as an expired session', async () => {
  await storeValue('store.userId', 'user-1');
  const getToken = () => Promise.reject(new Error('Could not decrypt the value'));

  const state = await loadState({ ...createMemoryTokenStorage(), getToken });

  expect(state.session).toEqual({ userId: 'user-1', token: null });
});

test('the token is never written to AsyncStorage', async () => {
  const store = createAppStore();
  const saveState = createStateSaver(store, createMemoryTokenStorage());
  store.dispatch(signedIn({ userId: 'user-1', token: 'secret-token' }));

  await saveState();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('secret-token');
});

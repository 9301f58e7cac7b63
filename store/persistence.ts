import * as v from 'valibot';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import { DEFAULT_AUDIO_SETTINGS } from '@/store/audioSettingsSlice';
import { createChunkedWriter, readChunkedItem } from '@/store/chunkedStorage';
import { createClockState } from '@/store/clockSlice';
import { DEFAULT_NOTIFICATIONS, NOTIFICATION_PERMISSIONS } from '@/store/notificationsSlice';
import {
  AudioDownloadSchema,
  CaseDownloadSchema,
  HighlightSchema,
  AudioSettingsSchema,
  PreferencesSchema,
  QueuedReceiptSchema,
  ReadingProgressSchema,
  ShelfItemSchema,
  TimestampSchema,
  VoteSchema,
  WRITE_PAYLOAD_SCHEMAS,
} from '@/store/schemas';
import type { AppStore, RootState } from '@/store/store';
import type { QueuedWrite } from '@/store/writeQueueSlice';
import type { TokenStorage } from '@/types/services';

/** A release that increases this must migrate the older format, above all the write queue. */
const FORMAT_VERSION = 1;

/** The persisted values by storage key. Separate keys confine a corrupt value to itself. */
function selectPersistedValues(state: RootState) {
  return {
    'store.userId': state.session.userId,
    'store.clockOffset': state.clock.deviceOffsetMs,
    'store.preferences': state.preferences,
    'store.progress': state.progress,
    'store.votes': state.votes,
    'store.shelf': state.shelf,
    'store.highlights': state.highlights,
    'store.downloads': state.downloads,
    'store.audioDownloads': state.audioDownloads,
    'store.audioSettings': state.audioSettings,
    'store.notifications': state.notifications,
    'store.receipts': state.receipts,
    'store.writeQueue': state.writeQueue,
  };
}

type StorageKey = keyof ReturnType<typeof selectPersistedValues>;

const ProgressTableSchema = v.record(v.string(), ReadingProgressSchema);
const ProgressStateSchema = v.object({ stored: ProgressTableSchema, guest: ProgressTableSchema });
const ShelfStateSchema = v.object({
  items: v.record(v.string(), ShelfItemSchema),
  isFetched: v.boolean(),
});
const NotificationsStateSchema = v.object({
  permission: v.picklist(NOTIFICATION_PERMISSIONS),
  registeredToken: v.nullable(v.string()),
});
const QueuedWriteSchema = v.union(
  Object.entries(WRITE_PAYLOAD_SCHEMAS).map(([kind, payloadSchema]) =>
    v.object({
      id: v.string(),
      userId: v.string(),
      kind: v.literal(kind),
      recordId: v.string(),
      payload: payloadSchema,
      updatedAt: TimestampSchema,
    })
  )
);

async function readValue<Value>(
  key: StorageKey,
  schema: v.GenericSchema<unknown, Value>
): Promise<Value | undefined> {
  const result = v.safeParse(
    v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ version: v.literal(FORMAT_VERSION), value: schema })
    ),
    await readChunkedItem(key)
  );
  return result.success ? result.output.value : undefined;
}

export async function loadState(tokenStorage: TokenStorage): Promise<Partial<RootState>> {
  const [
    token,
    userId,
    clockOffsetMs,
    preferences,
    progress,
    votes,
    shelf,
    highlights,
    downloads,
    audioDownloads,
    audioSettings,
    notifications,
    receipts,
    queueEntries,
  ] = await Promise.all([
    // Android cannot decrypt a token restored from a backup; the reader signs in again.
    tokenStorage.getToken().catch(() => null),
    readValue('store.userId', v.string()),
    readValue('store.clockOffset', v.number()),
    readValue('store.preferences', PreferencesSchema),
    readValue('store.progress', ProgressStateSchema),
    readValue('store.votes', v.record(v.string(), VoteSchema)),
    readValue('store.shelf', ShelfStateSchema),
    readValue('store.highlights', v.record(v.string(), HighlightSchema)),
    readValue('store.downloads', v.record(v.string(), CaseDownloadSchema)),
    readValue('store.audioDownloads', v.record(v.string(), AudioDownloadSchema)),
    readValue('store.audioSettings', AudioSettingsSchema),
    readValue('store.notifications', NotificationsStateSchema),
    readValue('store.receipts', v.array(QueuedReceiptSchema)),
    readValue('store.writeQueue', v.array(v.unknown())),
  ]);
  return {
    // The iOS keychain outlives an uninstall, so a token without a `userId` is not a session.
    session: userId ? { userId, token } : { userId: null, token: null },
    clock: createClockState(Date.now() + (clockOffsetMs ?? 0)),
    preferences: preferences ?? { ...DEFAULT_PREFERENCES, language: getDeviceLanguage() },
    progress: progress ?? { stored: {}, guest: {} },
    votes: votes ?? {},
    shelf: shelf ?? { items: {}, isFetched: false },
    highlights: highlights ?? {},
    downloads: downloads ?? {},
    audioDownloads: audioDownloads ?? {},
    audioSettings: audioSettings ?? DEFAULT_AUDIO_SETTINGS,
    notifications: notifications ?? DEFAULT_NOTIFICATIONS,
    receipts: receipts ?? [],
    // Entries are validated one by one, so that a corrupt entry does not drop the others.
    writeQueue: (queueEntries ?? []).filter((entry): entry is QueuedWrite =>
      v.is(QueuedWriteSchema, entry)
    ),
  };
}

/**
 * Returns a function that writes what changed since the last successful write. Calls run one after
 * another, and each resolves when the state at the time of the call is in storage.
 */
export function createStateSaver(store: AppStore, tokenStorage: TokenStorage): () => Promise<void> {
  const writeEntries = createChunkedWriter();
  let savedValues = selectPersistedValues(store.getState());
  let savedToken = store.getState().session.token;
  let lastSave = Promise.resolve();

  async function writeChanges(): Promise<void> {
    const state = store.getState();
    const values = selectPersistedValues(state);
    const changedEntries = Object.entries(values)
      .filter(([key, value]) => value !== savedValues[key as StorageKey])
      .map(([key, value]): [string, string] => [
        key,
        JSON.stringify({ version: FORMAT_VERSION, value }),
      ]);
    const { token } = state.session;

    // In this order, an interrupted save never pairs a token with another account's `userId`.
    if (values['store.userId'] !== savedValues['store.userId'] || (savedToken && !token)) {
      await tokenStorage.deleteToken();
      savedToken = null;
    }
    if (changedEntries.length > 0) await writeEntries(changedEntries);
    savedValues = values;
    if (token && token !== savedToken) await tokenStorage.setToken(token);
    savedToken = token;
  }

  return () => {
    lastSave = lastSave.then(writeChanges, writeChanges);
    return lastSave;
  };
}

import * as v from 'valibot';
import { LANGUAGES } from '@/lib/languages';
import { SPEEDS } from '@/lib/playback';
import { LINE_SPACINGS, MAX_TEXT_SIZE, MIN_TEXT_SIZE, PAGE_THEMES } from '@/lib/preferences';

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const PreferencesSchema = v.object({
  language: v.picklist(LANGUAGES),
  textSize: v.pipe(v.number(), v.minValue(MIN_TEXT_SIZE), v.maxValue(MAX_TEXT_SIZE)),
  lineSpacing: v.picklist(LINE_SPACINGS),
  pageTheme: v.picklist(PAGE_THEMES),
  alertsOn: v.boolean(),
});

const ChapterPositionSchema = v.object({ chapterIndex: v.number(), offset: v.number() });

export const ReadingPositionSchema = v.object({
  caseId: v.string(),
  ...ChapterPositionSchema.entries,
});

export const ReadingProgressSchema = v.object({
  ...ReadingPositionSchema.entries,
  updatedAt: TimestampSchema,
  furthestChapterIndex: v.number(),
  furthestOffset: v.number(),
});

const VoteChoiceSchema = v.object({ caseId: v.string(), optionId: v.string() });

export const VoteSchema = v.object({ ...VoteChoiceSchema.entries, updatedAt: TimestampSchema });

const ShelfChangeSchema = v.object({ caseId: v.string(), isDeleted: v.boolean() });

export const ShelfItemSchema = v.object({
  ...ShelfChangeSchema.entries,
  updatedAt: TimestampSchema,
});

/** It includes the fields that the server derives, so that the Shelf can show a queued highlight. */
const HighlightChangeSchema = v.object({
  id: v.string(),
  caseId: v.string(),
  chapterId: v.string(),
  chapterIndex: v.number(),
  language: v.picklist(LANGUAGES),
  start: v.number(),
  end: v.number(),
  quote: v.string(),
  isDeleted: v.boolean(),
  createdAt: TimestampSchema,
});

export const HighlightSchema = v.object({
  ...HighlightChangeSchema.entries,
  updatedAt: TimestampSchema,
});

const TrackSchema = v.object({
  voiceId: v.string(),
  name: v.string(),
  mediaType: v.string(),
  durationSec: v.number(),
  sizeBytes: v.number(),
  contentHash: v.string(),
});

export const AudioDownloadSchema = v.object({
  chapterIds: v.array(v.string()),
  voiceId: v.string(),
  voiceName: v.string(),
  status: v.picklist(['downloading', 'paused', 'failed', 'storageFull', 'complete']),
  percent: v.number(),
  /** 0 until the server has listed the tracks. */
  totalBytes: v.number(),
  /** Every voice of each chapter, by chapter id. */
  tracks: v.record(v.string(), v.array(TrackSchema)),
});

export const AudioSettingsSchema = v.object({
  voiceId: v.nullable(v.string()),
  speed: v.picklist(SPEEDS),
  /** The playback to restore after a reload of the app. */
  suspended: v.nullable(
    v.object({ ...ReadingPositionSchema.entries, language: v.picklist(LANGUAGES) })
  ),
});

export const CaseDownloadSchema = v.object({
  /** When the case was last opened or saved, in server time. */
  lastUsedAtMs: v.number(),
  /** A cleared case is not downloaded again until it is opened or saved. */
  isCleared: v.boolean(),
  /** The `getContentVersion` of the last complete download. */
  version: v.nullable(v.string()),
  /** The size in bytes of each response in AsyncStorage, by query hash. */
  querySizes: v.record(v.string(), v.number()),
  /** The size in bytes of each media file, by path. */
  fileSizes: v.record(v.string(), v.number()),
});

export const QueuedReceiptSchema = v.object({
  userId: v.string(),
  store: v.picklist(['app_store', 'google_play']),
  receipt: v.string(),
});

/** The payload of each kind of queued write. A kind added here needs a `WRITE_HANDLERS` entry. */
export const WRITE_PAYLOAD_SCHEMAS = {
  progress: v.object({
    ...ReadingPositionSchema.entries,
    /** A position further on, from an unsent write that this one replaced. */
    furthest: v.optional(ChapterPositionSchema),
  }),
  preferences: v.partial(PreferencesSchema),
  vote: VoteChoiceSchema,
  shelf: ShelfChangeSchema,
  highlight: HighlightChangeSchema,
};

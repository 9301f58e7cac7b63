import * as v from 'valibot';
import { putHighlight } from '@/api/highlights';
import { createProfileQuery, updateProfile } from '@/api/profile';
import { putProgress } from '@/api/progress';
import { sendShelfChange } from '@/api/shelf';
import { createVoteResultsQuery, putVote } from '@/api/votes';
import { highlightStored } from '@/store/highlightsSlice';
import { progressStored } from '@/store/progressSlice';
import {
  HighlightSchema,
  PreferencesSchema,
  ReadingProgressSchema,
  ShelfItemSchema,
  VoteSchema,
} from '@/store/schemas';
import { shelfItemStored } from '@/store/shelfSlice';
import { voteStored } from '@/store/votesSlice';
import type { WriteKind } from '@/store/writeQueueSlice';
import type { WriteHandler } from '@/store/writes/writeHandler';
import type { ReadingPosition } from '@/types/api';

export const PREFERENCES_RECORD_ID = 'preferences';

// Each handler validates the response: a write is dequeued only for a record from the API.
export const WRITE_HANDLERS: { [Kind in WriteKind]: WriteHandler<Kind> } = {
  progress: {
    getRecordId: ({ caseId }) => caseId,
    getStoredUpdatedAt: ({ store }, caseId) => store.getState().progress.stored[caseId]?.updatedAt,
    sendWrite: async ({ api, store, saveState }, { payload, updatedAt }) => {
      const { furthest, ...position } = payload;
      const sendPosition = async (sentPosition: ReadingPosition) =>
        v.parse(ReadingProgressSchema, await putProgress(api, sentPosition, updatedAt));
      let record = await sendPosition(position);
      // A second write with the same stamp advances the furthest position and nothing else.
      if (furthest) record = await sendPosition({ ...position, ...furthest });
      return async () => {
        store.dispatch(progressStored(record));
        await saveState();
      };
    },
  },

  vote: {
    getRecordId: ({ caseId }) => caseId,
    getStoredUpdatedAt: ({ store }, caseId) => store.getState().votes[caseId]?.updatedAt,
    sendWrite: async ({ api, store, queryCache, saveState }, { payload, updatedAt }) => {
      const vote = v.parse(VoteSchema, await putVote(api, payload, updatedAt));
      return async () => {
        store.dispatch(voteStored(vote));
        // Results that were requested before this write do not count it.
        await queryCache.queryClient.cancelQueries(createVoteResultsQuery(api, vote.caseId));
        await saveState();
      };
    },
  },

  shelf: {
    getRecordId: ({ caseId }) => caseId,
    getStoredUpdatedAt: ({ store }, caseId) => store.getState().shelf.items[caseId]?.updatedAt,
    sendWrite: async ({ api, store, saveState }, { payload, updatedAt }) => {
      const item = v.parse(ShelfItemSchema, await sendShelfChange(api, payload, updatedAt));
      return async () => {
        store.dispatch(shelfItemStored(item));
        await saveState();
      };
    },
  },

  highlight: {
    getRecordId: ({ id }) => id,
    getStoredUpdatedAt: ({ store }, id) => store.getState().highlights[id]?.updatedAt,
    sendWrite: async ({ api, store, saveState }, { payload, updatedAt }) => {
      const highlight = v.parse(HighlightSchema, await putHighlight(api, payload, updatedAt));
      return async () => {
        store.dispatch(highlightStored(highlight));
        await saveState();
      };
    },
  },

  preferences: {
    getRecordId: () => PREFERENCES_RECORD_ID,
    sendWrite: async ({ api, queryCache }, { payload, userId }) => {
      const profile = await updateProfile(api, payload);
      v.assert(PreferencesSchema, profile);
      return () => queryCache.saveQueryData(createProfileQuery(api, userId).queryKey, profile);
    },
  },
};

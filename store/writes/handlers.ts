import * as v from 'valibot';
import { createProfileQuery, updateProfile } from '@/api/profile';
import { putProgress } from '@/api/progress';
import { createVoteResultsQuery, putVote } from '@/api/votes';
import { progressStored } from '@/store/progressSlice';
import { PreferencesSchema, ReadingProgressSchema, VoteSchema } from '@/store/schemas';
import { voteStored } from '@/store/votesSlice';
import type { WriteKind } from '@/store/writeQueueSlice';
import type { WriteHandler } from '@/store/writes/writeHandler';

export const PREFERENCES_RECORD_ID = 'preferences';

// Each handler validates the response: a write is dequeued only for a record from the API.
export const WRITE_HANDLERS: { [Kind in WriteKind]: WriteHandler<Kind> } = {
  progress: {
    getRecordId: ({ caseId }) => caseId,
    getStoredUpdatedAt: ({ store }, caseId) => store.getState().progress.stored[caseId]?.updatedAt,
    sendWrite: async ({ api, store, saveState }, { payload, updatedAt }) => {
      const record = v.parse(ReadingProgressSchema, await putProgress(api, payload, updatedAt));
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

  preferences: {
    getRecordId: () => PREFERENCES_RECORD_ID,
    sendWrite: async ({ api, queryCache }, { payload, userId }) => {
      const profile = await updateProfile(api, payload);
      v.assert(PreferencesSchema, profile);
      return () => queryCache.saveQueryData(createProfileQuery(api, userId).queryKey, profile);
    },
  },
};

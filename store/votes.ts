import { fetchVotes } from '@/api/votes';
import type { DataContext } from '@/store/dataContext';
import type { RootState } from '@/store/store';
import { votesFetched } from '@/store/votesSlice';
import { selectQueuedWrite } from '@/store/writeQueueSlice';

export type OwnVote = { optionId: string; isQueued: boolean };

/** The reader's choice, with a queued write applied. Compare with `shallowEqual`. */
export function selectOwnVote(state: RootState, caseId: string): OwnVote | undefined {
  const write = selectQueuedWrite(state, 'vote', caseId);
  const vote = write?.payload ?? state.votes[caseId];
  return vote && { optionId: vote.optionId, isQueued: write !== undefined };
}

export async function pullVotes({ store, api }: DataContext, userId: string): Promise<void> {
  const votes = await fetchVotes(api);
  if (store.getState().session.userId === userId) store.dispatch(votesFetched(votes));
}

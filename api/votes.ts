import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { VoteChoice } from '@/types/api';

export async function fetchVotes(api: ApiClient) {
  const { items } = await api.get('/votes', {});
  return items;
}

export function putVote(api: ApiClient, { caseId, optionId }: VoteChoice, updatedAt: string) {
  return api.put('/votes/{case_id}', { path: { case_id: caseId }, body: { optionId, updatedAt } });
}

export function createVoteResultsQuery(api: ApiClient, caseId: string) {
  return queryOptions({
    queryKey: ['voteResults', caseId],
    queryFn: ({ signal }) =>
      api.get('/votes/{case_id}/results', { path: { case_id: caseId }, signal }),
  });
}

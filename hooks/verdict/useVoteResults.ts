import { useQuery } from '@tanstack/react-query';
import { createVoteResultsQuery } from '@/api/votes';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useApi } from '@/providers/data';

/** Fetches at mount and after each sent vote. Counts are withheld while they lack a queued vote. */
export function useVoteResults(caseId: string, isVoteQueued: boolean) {
  const requireAccount = useRequireAccount();
  const isSignedIn = useIsSignedIn();
  const { data, isError, refetch } = useQuery({
    ...createVoteResultsQuery(useApi(), caseId),
    enabled: isSignedIn && !isVoteQueued,
  });
  return {
    results: isVoteQueued ? undefined : data,
    hasFailed: !isVoteQueued && (isError || !isSignedIn),
    retry: () => requireAccount(() => void refetch()),
  };
}

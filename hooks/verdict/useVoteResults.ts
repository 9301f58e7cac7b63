import { useQuery } from '@tanstack/react-query';
import { createVoteResultsQuery } from '@/api/votes';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useApi } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';

/** Fetches at mount and after each sent vote. Counts are withheld while they lack a queued vote. */
export function useVoteResults(caseId: string, isVoteQueued: boolean) {
  const requireAccount = useRequireAccount();
  const isSignedIn = useAppSelector(selectIsSignedIn);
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

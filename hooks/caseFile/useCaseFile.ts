import { useQuery } from '@tanstack/react-query';
import { createCaseFileQuery } from '@/api/caseFiles';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useContentLanguage } from '@/hooks/useLanguage';
import { useApi } from '@/providers/data';

/** For a guest, `data` is undefined and no request is sent. */
export function useCaseFile(caseId: string) {
  const isSignedIn = useIsSignedIn();
  return useQuery(
    createCaseFileQuery(useApi(), isSignedIn ? caseId : undefined, useContentLanguage())
  );
}

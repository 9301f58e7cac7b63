import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createStrokeDataQuery } from '@/api/cases';
import { getMediaPath } from '@/lib/downloadPaths';
import { useApi } from '@/providers/data';
import { useServices } from '@/providers/services';

/** Resolves a relative media URL from the API to the downloaded file, or else to the server's. */
export function useMediaUri(relativeUrl: string): string {
  const { apiUrl, fileStorage } = useServices();
  // Memoized, so that a visible image is not loaded again when its download completes.
  return useMemo(
    () => fileStorage.getFileUri(getMediaPath(relativeUrl)) ?? `${apiUrl}${relativeUrl}`,
    [apiUrl, fileStorage, relativeUrl]
  );
}

export function useStrokeData(strokesUrl: string | undefined) {
  return useQuery(createStrokeDataQuery(useApi(), useServices().fileStorage, strokesUrl));
}

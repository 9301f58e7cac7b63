import { useQuery } from '@tanstack/react-query';
import { createStrokeDataQuery } from '@/api/cases';
import { useApi } from '@/providers/data';
import { useServices } from '@/providers/services';

/** Resolves a relative media URL from the API to a URI that an image view can load. */
export function useMediaUri(relativeUrl: string): string {
  return `${useServices().apiUrl}${relativeUrl}`;
}

export function useStrokeData(strokesUrl: string | undefined) {
  return useQuery(createStrokeDataQuery(useApi(), strokesUrl));
}

import { useQuery } from '@tanstack/react-query';
import { createProfileQuery } from '@/api/profile';
import { useApi } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { selectSignedInUserId } from '@/store/sessionSlice';

/** For a guest, `data` is undefined and no request is sent. */
export function useProfile() {
  return useQuery(createProfileQuery(useApi(), useAppSelector(selectSignedInUserId)));
}

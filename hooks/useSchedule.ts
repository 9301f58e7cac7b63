import { useQuery } from '@tanstack/react-query';
import { createScheduleQuery } from '@/api/schedule';
import { useApi } from '@/providers/data';

/** `data.serverTime` can come from the cache: take the current time from `useGetServerTime`. */
export function useSchedule() {
  return useQuery(createScheduleQuery(useApi()));
}

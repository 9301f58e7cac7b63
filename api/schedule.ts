import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { Schedule } from '@/types/api';

/** The only source of server time: a cached schedule never passes through this function. */
export async function fetchSchedule(api: ApiClient, signal?: AbortSignal): Promise<Schedule> {
  const schedule = await api.get('/schedule', { signal });
  api.reportServerTime(Date.parse(schedule.serverTime));
  return schedule;
}

export function createScheduleQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['schedule'],
    queryFn: ({ signal }) => fetchSchedule(api, signal),
  });
}

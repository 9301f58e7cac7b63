import { selectIsOffline } from '@/store/connectivitySlice';
import { useAppSelector } from '@/store/hooks';

/** True when the device has no network, or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

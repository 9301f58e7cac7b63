import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';

export function useIsSignedIn(): boolean {
  return useAppSelector(selectIsSignedIn);
}

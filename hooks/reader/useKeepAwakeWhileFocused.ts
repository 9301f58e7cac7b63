import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** A refusal, such as Android's when it has no activity, only leaves the usual screen timeout. */
function ignoreRefusal() {}

/** Keeps the screen on, but not while another screen covers the caller's. */
export function useKeepAwakeWhileFocused(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      return () => void deactivateKeepAwake(tag).catch(ignoreRefusal);
    }, [tag])
  );
}

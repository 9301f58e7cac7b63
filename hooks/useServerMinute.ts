import { useEffect, useState } from 'react';
import { useGetServerTime } from '@/hooks/useGetServerTime';
import { getDelayToNextMinute } from '@/lib/countdown';
import { useAppSelector } from '@/store/hooks';

/** Returns the server's time, and renders again each time its minute changes. */
export function useServerMinute(): number {
  const getServerTime = useGetServerTime();
  // The clock is corrected by each schedule response and on each return from the background.
  const clock = useAppSelector((state) => state.clock);
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateTime() {
      const serverTime = getServerTime();
      setNow(serverTime);
      timer = setTimeout(updateTime, getDelayToNextMinute(serverTime));
    }
    updateTime();
    return () => clearTimeout(timer);
  }, [getServerTime, clock]);

  return now;
}

import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useGetServerTime } from '@/hooks/useGetServerTime';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from mount. It reads the clock, as timers pause while the mail app is in front. */
export function useResendTimer() {
  const getServerTime = useGetServerTime();
  const [startTimeMs, setStartTimeMs] = useState(getServerTime);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((getServerTime() - startTimeMs) / millisecondsInSecond);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, millisecondsInSecond);
    return () => clearInterval(interval);
  }, [getServerTime, isRunning, startTimeMs]);

  function restartTimer(): void {
    setStartTimeMs(getServerTime());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return { remainingSeconds, restartTimer };
}

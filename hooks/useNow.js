import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import { QUARTER_HOUR_MS, toLocalDate } from '../league/time';
import { useProfile } from './useSession';

const POLL_INTERVAL_MS = 5000;

/** The current time rounded down to `precisionMs`. The component re-renders only when that changes. */
export function useNow(precisionMs = POLL_INTERVAL_MS) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => readClock(clock, precisionMs));
  useEffect(() => {
    const timer = setInterval(() => setNow(readClock(clock, precisionMs)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, precisionMs]);
  return now;
}

/** Today's date in the user's time zone. */
export function useToday() {
  return toLocalDate(useNow(QUARTER_HOUR_MS), useProfile().timeZone);
}

function readClock(clock, precisionMs) {
  return Math.floor(clock.getNow() / precisionMs) * precisionMs;
}

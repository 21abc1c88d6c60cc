import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Counts down to `endsAt`. From then on it calls `onEnded` each minute, until given a later end. */
export function useMinutesLeft(endsAt: string, onEnded: () => void): number {
  const minutesLeft = useSyncExternalStore(everyMinute, () =>
    Math.ceil((Date.parse(endsAt) - Date.now()) / MINUTE_MS),
  );
  const reportEnd = useEffectEvent(onEnded);

  useEffect(() => {
    if (minutesLeft <= 0) reportEnd();
  }, [minutesLeft]);

  return Math.max(minutesLeft, 0);
}

import { focusManager } from '@tanstack/react-query';
import { toLocalDate, type LocalDate } from '@wordwren/core';
import { useSyncExternalStore } from 'react';

// Looking often, unlike a timer set for midnight, also catches a change of clock or time zone.
const CHECK_EVERY_MS = 15_000;

function watchCalendar(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const stopWatchingFocus = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The device's date. A screen left open over midnight renders again. */
export function useToday(): LocalDate {
  return useSyncExternalStore(watchCalendar, () => toLocalDate(new Date()));
}

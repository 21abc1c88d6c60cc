import { daysBetween, type LocalDate } from '@wordwren/core';

import { useText } from '@/hooks/use-text';
import { useToday } from '@/hooks/use-today';

/** Puts a due date as "today", "tomorrow" or "in 3 days". */
export function useWhenDue(): (dueDate: LocalDate) => string {
  const today = useToday();
  const { when } = useText().decks;
  return (dueDate) => {
    const days = daysBetween(today, dueDate);
    if (days <= 0) return when.today;
    return days === 1 ? when.tomorrow : when.inDays(days);
  };
}

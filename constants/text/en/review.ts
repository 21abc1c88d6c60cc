import { count } from './common';

export const review = {
  title: 'Review',
  progress: 'Cards done',
  showAnswer: 'Show answer',
  grades: { again: 'Again', hard: 'Hard', good: 'Good', easy: 'Easy' },
  interval: (days: number) => count(days, 'day', 'days'),
  undo: 'Undo last grade',
  next: 'Next',
  finish: 'Finish',
  nothingDue: 'Nothing to review',
  nextDue: (when: string) => `Your next card is due ${when}.`,
  noCards: 'Save a translation, and it will be here.',
  summary: {
    dayDone: 'Done for today',
    deckDone: 'Deck done for today',
    remembered: 'Remembered',
    reviewed: (_cards: number): string => 'reviewed',
    xp: 'XP',
    streak: (_days: number): string => 'day streak',
    comingUp: 'Coming up',
    practise: (missed: number) => `Practise the ${missed === 1 ? 'one' : missed} you missed`,
  },
};

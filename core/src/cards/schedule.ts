import { z } from 'zod';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export const MASTERED_FROM_DAYS = 21;

const MAX_INTERVAL_DAYS = 36_500;
const MAX_COUNT = 1_000_000;
const FIRST_INTERVALS = [1, 3];

// Factors are whole hundredths, because floating-point ease drifts and then rounds the wrong way.
const MIN_EASE = 130;
const HARD_FACTOR = 120;
const EASY_BONUS = 130;
const EASE_CHANGES = { again: -20, hard: -15, good: 0, easy: 15 };

export type Grade = (typeof GRADES)[number];
export type CardStatus = 'new' | 'learning' | 'review' | 'mastered';

export const scheduleSchema = z.object({
  easeFactor: z
    .number()
    .min(MIN_EASE / 100)
    .max(MAX_COUNT),
  /** 0 until the first grade. */
  intervalDays: z.int().min(0).max(MAX_INTERVAL_DAYS),
  repetitions: z.int().min(0).max(MAX_COUNT),
  lapses: z.int().min(0).max(MAX_COUNT),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const NEW_SCHEDULE: Schedule = {
  easeFactor: 2.5,
  intervalDays: 0,
  repetitions: 0,
  lapses: 0,
};

export function cardStatus({ intervalDays, repetitions }: Schedule): CardStatus {
  if (intervalDays === 0) return 'new';
  if (intervalDays >= MASTERED_FROM_DAYS) return 'mastered';
  return repetitions < FIRST_INTERVALS.length ? 'learning' : 'review';
}

function scale(days: number, hundredths: number): number {
  return Math.round((days * hundredths) / 100);
}

function nextInterval({ intervalDays, repetitions }: Schedule, ease: number, grade: Grade): number {
  const good = FIRST_INTERVALS[repetitions] ?? scale(intervalDays, ease);
  const days = {
    again: 1,
    hard: scale(intervalDays, HARD_FACTOR),
    good,
    easy: scale(good, EASY_BONUS),
  };
  return Math.min(Math.max(days[grade], 1), MAX_INTERVAL_DAYS);
}

function nextRepetitions(repetitions: number, grade: Grade): number {
  if (grade === 'again') return 0;
  return grade === 'hard' ? repetitions : repetitions + 1;
}

export function nextSchedule(schedule: Schedule, grade: Grade): Schedule & { status: CardStatus } {
  const ease = Math.round(schedule.easeFactor * 100);
  const next = {
    easeFactor: Math.max(ease + EASE_CHANGES[grade], MIN_EASE) / 100,
    intervalDays: nextInterval(schedule, ease, grade),
    repetitions: nextRepetitions(schedule.repetitions, grade),
    lapses: grade === 'again' ? schedule.lapses + 1 : schedule.lapses,
  };
  return { ...next, status: cardStatus(next) };
}

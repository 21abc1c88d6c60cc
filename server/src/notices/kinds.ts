import type {
  AchievementKey,
  LeagueOutcome,
  LeagueTier,
  LocalDate,
  NoticeSubject,
  Profile,
} from '@wordwren/core';

type DeckNews = { kind: 'favoriteDeck'; deckId: string; deckName: string; newCards: number };

type LeagueNews = {
  kind: 'league';
  rank: number;
  outcome: LeagueOutcome;
  /** The tier of the coming week. */
  tier: LeagueTier;
};

/** Something that has happened. */
export type News = DeckNews | LeagueNews | { kind: 'achievement'; achievement: AchievementKey };

/** Something that falls due each day. */
export type DailyNotice = { kind: 'streak' | 'wordOfDay'; date: LocalDate };

export const SWITCH_OF_KIND = {
  streak: 'notifyStreak',
  wordOfDay: 'notifyWordOfDay',
  achievement: 'notifyAchievements',
  league: 'notifyLeagues',
  favoriteDeck: 'notifyFavoriteDecks',
} as const satisfies Record<NoticeSubject['kind'], keyof Profile>;

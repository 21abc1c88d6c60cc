/** The icon of each notification switch, in the order that they show. */
export const NOTICE_TILES = {
  notifyStreak: { icon: 'flame', colour: 'red' },
  notifyWordOfDay: { icon: 'sunny', colour: 'amber' },
  notifyAchievements: { icon: 'ribbon', colour: 'green' },
  notifyLeagues: { icon: 'trophy', colour: 'primary' },
  notifyFavoriteDecks: { icon: 'star', colour: 'amber' },
} as const;

import { LEAGUE_SIZE } from '@wordwren/core';

import { count } from './common';

export const leagues = {
  tiers: {
    bronze: 'Bronze league',
    silver: 'Silver league',
    gold: 'Gold league',
    diamond: 'Diamond league',
  },
  zones: { promoted: 'Promotion zone', stayed: 'Safe zone', demoted: 'Demotion zone' },
  timeLeft: {
    days: (days: number) => `${count(days, 'day', 'days')} left`,
    hours: (hours: number) => `${count(hours, 'hour', 'hours')} left`,
    minutes: (minutes: number) => `${count(minutes, 'minute', 'minutes')} left`,
    none: 'Week ended',
  },
  place: (rank: number, size: number) => `Place ${rank} of ${size}`,
  you: (name: string) => `${name} (you)`,
  xp: (xp: number) => count(xp, 'XP', 'XP'),
  outOfDate: 'These standings may be out of date. They update when Wordwren can be reached.',
  earnXp: 'Earn XP',
  notJoined: {
    title: 'Join this week’s league',
    message: `Your first XP of the week puts you in a group of up to ${LEAGUE_SIZE} learners.`,
  },
  guest: {
    title: 'Learn in good company',
    message: 'Sign in to join a weekly league and climb from Bronze to Diamond.',
  },
};

import { count } from './common';

export const home = {
  streakButton: (days: number) => `${days}-day streak. Open achievements`,
  today: 'Today',
  cardsDue: (cards: number) =>
    cards === 0 ? 'No cards due' : count(cards, 'card due', 'cards due'),
  xpToday: (xp: number, goal: number) => `${xp} of ${goal} XP today`,
  dailyGoal: 'Daily goal',
  startReview: 'Start review',
  findWords: 'Find new words',
  signInToSave: 'Sign in to save cards',
  wordOfDay: 'Word of the day',
  wordNeedsConnection: 'Offline – today’s word will show when you reconnect.',
  practise: 'Practise',
  shortcuts: {
    Tutor: 'Tutor',
    Listening: 'Listening',
    Stories: 'Stories',
    Pronunciation: 'Pronunciation',
  },
  hints: {
    tutor: 'Talk, and get corrections',
    freeMessages: (left: number) => `${count(left, 'free message', 'free messages')} left today`,
    listening: (level: string) => `A short passage at ${level}`,
    stories: 'Choose what happens next',
    speaking: 'Say it and get a score',
    offline: 'Needs a connection',
  },
};

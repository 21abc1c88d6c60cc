import { count } from './common';

export const profile = {
  guest: 'Guest',
  guestInvitation: 'Sign in to save cards, keep a streak and join a league.',
  noEmail: 'Your account',
  achievements: 'Achievements',

  learning: 'Learning',
  nativeLang: 'I speak',
  targetLang: 'I am learning',
  level: 'My level',
  levels: {
    unsure: 'Not sure',
    A1: 'A1 · Beginner',
    A2: 'A2 · Elementary',
    B1: 'B1 · Intermediate',
    B2: 'B2 · Upper intermediate',
    C1: 'C1 · Advanced',
    C2: 'C2 · Proficient',
  },
  dailyGoal: 'Daily goal',
  goals: { 10: 'Relaxed', 20: 'Steady', 50: 'Ambitious' },
  xpPerDay: (xp: number) => `${xp} XP a day`,

  notifications: 'Notifications',
  notices: {
    notifyStreak: { title: 'Streak reminder', subtitle: 'If you have not practised yet' },
    notifyWordOfDay: { title: 'Word of the day', subtitle: 'One new word each day' },
    notifyAchievements: { title: 'New achievements', subtitle: 'When you unlock one' },
    notifyLeagues: { title: 'League results', subtitle: 'Where you finished the week' },
    notifyFavoriteDecks: { title: 'Favourite decks', subtitle: 'Cards added on another device' },
  },
  reminderTime: 'Reminder time',

  about: 'About',
  credits: 'Credits',
  privacy: 'Privacy',

  account: 'Account',
  signOut: 'Sign out',
  signedOut: 'You are signed out.',
  unsyncedTitle: 'Not synced yet',
  unsyncedWarning: (changes: number) =>
    `${count(changes, 'change has', 'changes have')} not reached the server. What is unsynced stays on this device, and is sent when you next sign in here.`,
  signOutAnyway: 'Sign out anyway',
  deleteAccount: 'Delete account',
  deleteWarning:
    'This erases your decks, cards, history, streak and league entries, and cannot be undone. It does not cancel a subscription: do that in your app store.',
  deleteOffline: 'Deleting your account needs a connection.',
  typeToConfirm: (word: string) => `Type ${word} to confirm`,
  wordDiffers: (word: string) => `That is not the word ${word}.`,
  deleteForGood: 'Delete my account',
  deleted: 'Your account has been deleted.',
};

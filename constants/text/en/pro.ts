import { FREE_MESSAGES_PER_DAY } from '@wordwren/core';

export const pro = {
  name: 'Wordwren Pro',
  pitch: 'Talk, read and travel without limits',
  benefits: {
    tutor: { title: 'Unlimited tutor', detail: `Free has ${FREE_MESSAGES_PER_DAY} messages a day` },
    scan: { title: 'Camera scan', detail: 'Translate menus and signs' },
    pronunciation: { title: 'Pronunciation scores', detail: 'See which words need work' },
    stories: { title: 'Interactive stories', detail: 'Choose what happens next' },
    noAds: { title: 'No ads', detail: 'Just you and the words' },
  },
  plans: 'Plans',
  periods: {
    monthly: { name: 'Monthly', price: (price: string) => `${price} a month` },
    yearly: { name: 'Yearly', price: (price: string) => `${price} a year` },
  },
  subscribe: 'Subscribe',
  signInToSubscribe: 'Sign in to subscribe',
  terms: 'Renews until you cancel it in your app store.',
  restore: 'Restore',
  manage: 'Manage',
  seePro: 'Get Pro',
  welcome: 'Welcome to Wordwren Pro',
  alreadyPro: 'You have Wordwren Pro. All of this is yours.',
  nothingToRestore: 'No active subscription was found.',
  noBilling: 'Purchases are unavailable in this version of Wordwren.',
  offline: 'Offline – connect to subscribe or restore.',
  subscription: 'Subscription',
  freePlan: 'Free plan',
  freeForGood: 'Translation and flashcards are always free',
  activeUntil: (date: string) => `Active until ${date}`,
  endedOn: (date: string) => `Pro ended on ${date}`,
  obstacles: {
    guest: {
      title: 'Sign in to continue',
      message: 'An account keeps your practice, your XP and your streak.',
    },
    offline: {
      title: 'You are offline',
      message: 'This needs a connection. Your decks and reviews still work.',
    },
    'no-model': {
      title: 'Unavailable on this server',
      message:
        'The tutor, listening and stories have not been set up. Translation and your cards still work.',
    },
    'not-pro': {
      title: 'Part of Wordwren Pro',
      message: 'Pro adds stories, camera scan, pronunciation scores and an unlimited tutor.',
    },
  },
};

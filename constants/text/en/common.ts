import { countingIn } from '@/constants/text/plural';

export const count = countingIn('en');

export const common = {
  /** For `Intl`. */
  locale: 'en-GB',
  appName: 'Wordwren',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  move: 'Move',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Retry',
  loading: 'Loading',
  signIn: 'Sign in',
  openSettings: 'Open Settings',
  swapLanguages: 'Swap languages',
  pro: 'PRO',
  couldNotLoad: 'This could not be loaded',
  couldNotStart: 'Wordwren could not open your cards',
  couldNotStartAdvice:
    'If it is open in another tab or window, close that one. Otherwise free some storage. Nothing is lost.',
  genders: { m: 'm.', f: 'f.', n: 'n.', c: 'c.' },
  tabs: {
    Home: 'Home',
    Translate: 'Translate',
    Decks: 'Decks',
    Leagues: 'Leagues',
    Profile: 'Profile',
  },
};

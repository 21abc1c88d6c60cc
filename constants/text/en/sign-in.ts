import { count } from './common';

export const signIn = {
  title: 'Your account',
  reasons: {
    welcome: {
      title: 'Keep the words you learn',
      message: 'A free account holds your cards and streak on every device.',
    },
    save: {
      title: 'Sign in to save this card',
      message: 'It will be saved as soon as you are in. An account is free.',
    },
    expired: {
      title: 'Sign in again',
      message: 'Your sign-in has ended. Your cards are safe on this device.',
    },
  },
  modes: { register: 'Create account', login: 'Sign in' },
  email: 'E-mail',
  emailInvalid: 'Enter an address such as name@example.com.',
  password: 'Password',
  passwordHint: (least: number) => `At least ${least} characters.`,
  passwordLength: (least: number, most: number) => `Use ${least} to ${most} characters.`,
  passwordMissing: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgot: 'Forgot it? Sign in with a code',
  continueWith: { apple: 'Continue with Apple', google: 'Continue with Google' },
  platformRefused: 'That sign-in could not be confirmed. Try again.',
  tryAgainIn: (minutes: number) =>
    `Too many tries. Try again in ${count(minutes, 'minute', 'minutes')}.`,
  offline: 'Signing in needs a connection.',
  asGuest: 'Continue as a guest',
  later: 'Not now',
  code: {
    title: 'Sign-in code',
    askTitle: 'Get a code by e-mail',
    askMessage: 'It signs you in, and lets you set a new password.',
    send: 'Send code',
    sentTitle: 'Check your e-mail',
    sentMessage: (email: string, minutes: number) =>
      `If ${email} has an account, a code is on its way. It works for ${minutes} minutes.`,
    label: 'Code',
    invalid: (digits: number) => `Enter the ${digits} digits from the e-mail.`,
    newPassword: 'New password (optional)',
    newPasswordHint: 'The first time that you use a code, your old password stops working.',
    askAgain: 'Nothing arrived? Get another code',
  },
};

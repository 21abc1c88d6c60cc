export const onboarding = {
  step: (number: number, total: number) => `Step ${number} of ${total}`,
  steps: {
    languages: {
      title: 'Welcome to Wordwren',
      message: 'Translate anything, save it as a card, and review it before you forget.',
    },
    goal: {
      title: 'Pick a daily goal',
      message: 'Each card that you review earns 1 XP. You can change your goal at any time.',
    },
    reminders: {
      title: 'Want a nudge?',
      message:
        'A little every day is what makes words stick. Choose what you hear about in Profile.',
    },
  },
  continue: 'Continue',
  allow: 'Allow notifications',
  notNow: 'Not now',
};

import { count } from './common';

export const tutor = {
  title: 'Tutor',
  pickScenario: 'Start a conversation',
  scenarios: {
    cafe: {
      name: 'Café',
      hint: 'Order something and pay',
      scene: 'The waiter comes to your table',
    },
    hotel: { name: 'Hotel', hint: 'Check in and ask for help', scene: 'You arrive at reception' },
    'free-talk': { name: 'Free talk', hint: 'Chat about anything', scene: 'What is on your mind?' },
  },
  conversations: 'Your conversations',
  noConversations: {
    title: 'Nothing said yet',
    message: 'Pick a scenario above. Your conversations are kept here.',
  },
  howToBegin: (language: string) =>
    `Say hello in ${language}. Mistakes are welcome: the tutor will put them right.`,
  message: 'Message',
  send: 'Send',
  holdToSpeak: 'Hold to speak',
  tooLong: (extra: number) => `${count(extra, 'character', 'characters')} too long`,
  writing: 'The tutor is writing…',
  correction: 'Try it this way',
};

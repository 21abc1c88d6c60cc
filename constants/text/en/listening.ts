export const listening = {
  title: 'Listening',
  invitation: 'Train your ear',
  howItWorks: (language: string, level: string) =>
    `Hear a short passage in ${language} at ${level}, then answer three questions.`,
  noVoice: (language: string) =>
    `Listening is unavailable in ${language}, because this server has no voice for it.`,
  start: 'Start listening',
  preparing: 'Writing your passage…',
  instruction: 'Listen as often as you like',
  speeds: { normal: 'Normal', slow: 'Slow' },
  question: (number: number, total: number) => `Question ${number} of ${total}`,
  check: 'Check answers',
  score: (right: number, total: number) => `${right} of ${total} right`,
  passage: 'What you heard',
  answers: 'Answers',
  verdicts: { right: 'Right answer', wrong: 'Your answer, which is wrong' },
  another: 'Another passage',
};

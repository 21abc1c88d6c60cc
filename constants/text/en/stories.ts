export const stories = {
  title: 'Stories',
  story: 'Story',
  empty: {
    title: 'No stories yet',
    message: 'Each one is written for your level, and you choose what happens next.',
  },
  newStory: 'New story',
  writing: 'Writing your story…',
  stages: { unread: 'New', begun: 'Continue reading', finished: 'Finished' },
  tapHint: 'Tap a word to translate and save it',
  choose: 'What do you do?',
  theEnd: 'The end',
  earned: (xp: number) => `You earned ${xp} XP.`,
  otherEndings: 'Other choices lead to other endings.',
  readAgain: 'Read it again',
};

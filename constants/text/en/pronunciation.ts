export const pronunciation = {
  title: 'Pronunciation',
  sources: { cards: 'From your cards', starter: 'A phrase for travellers' },
  record: 'Record',
  recordAgain: 'Record again',
  next: 'Next phrase',
  advice: (passingScore: number) =>
    `Listen, then say it. A score of ${passingScore} or more earns XP.`,
  unheardLanguage: (language: string) => `This server cannot listen to ${language}.`,
  score: (score: number) => `Score: ${score} of 100`,
  passed: 'Well said',
  failed: 'Not quite yet',
  heard: 'What we heard',
  mismatched: 'Words to work on',
};

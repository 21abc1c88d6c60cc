const numbers = new Intl.NumberFormat('en');

export const translate = {
  pair: { sourceLang: 'Translate from', targetLang: 'Translate to' },
  field: 'Text to translate',
  placeholder: 'Type a word or sentence',
  clear: 'Clear text',
  scan: 'Scan text',
  speak: 'Speak',
  transcribing: 'Writing down what you said…',
  length: (used: number, limit: number) => `${numbers.format(used)} / ${numbers.format(limit)}`,
  wasCut: (limit: number) => `The text was cut to its first ${numbers.format(limit)} characters.`,
  emptyTitle: 'Look it up, then keep it',
  emptyMessage: 'See what a word means and how it is used. One tap makes it a flashcard.',
  turnAround: (language: string) => `Translate from ${language} instead`,
  failed: 'This text has not been translated.',
  tryAgain: 'Try again',
  synonyms: 'Synonyms',
  examples: 'Examples',
  tapAnyWord: 'Tap any word',
  sources: 'Where these entries come from',
};

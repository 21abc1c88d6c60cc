import { count } from './common';

export const cardEditor = {
  addTitle: 'Add card',
  editTitle: 'Edit card',
  pair: { sourceLang: 'Language of the front', targetLang: 'Language of the back' },
  front: 'Front',
  back: 'Back',
  suggested: 'Suggested. Change it if you like.',
  reading: 'Reading (optional)',
  example: 'Example (optional)',
  exampleMeaning: 'What the example means (optional)',
  sideInvalid: (most: number) => `Write 1 to ${count(most, 'character', 'characters')}.`,
  tooLong: 'This is too long.',
  unsaved: 'Unsaved changes',
  discardQuestion: 'Leave without saving what you typed?',
  discard: 'Discard',
};

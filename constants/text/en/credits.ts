export const credits = {
  thanks: 'Wordwren is built on work that these people have shared with everyone.',
  dictionary: 'Dictionary',
  starterDictionary:
    'The starter dictionary of everyday words, phrases and examples was written by a language model, so it may hold mistakes.',
  engines: 'Models and voices',
  purposes: {
    translations: 'Word translations',
    glosses: 'Definitions',
    sentences: 'Example sentences',
    meanings: 'English synonyms',
    translating: 'Sentence translation',
    translatingMore: 'Translation of further languages',
    recognising: 'Speech recognition',
    speaking: 'Natural voices',
    speakingMore: 'Basic voices',
    baseVoice: 'The base of many of these voices',
    scanning: 'Camera scan',
  },
};

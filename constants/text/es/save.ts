import type { Catalogue } from '@/constants/text/en';

export const save: Catalogue['save'] = {
  saveAsCard: 'Guardar tarjeta',
  saveNamed: (front) => `Guardar «${front}» como tarjeta`,
  isSaved: (front) => `«${front}» ya es una tarjeta`,
  chooser: {
    confirm: (deck) => `Guardar en ${deck}`,
    noDeck: 'Las tarjetas se guardan en mazos. Crea el primero.',
    createAndConfirm: 'Crear mazo y guardar',
  },
  savedTo: (deck) => `Guardada en ${deck}`,
  hints: {
    otherDeck: (deck) => `También está en ${deck}.`,
    reversed: (deck) => `En ${deck} está al revés.`,
  },
  keptIn: (deck, when) => `En ${deck}, próximo repaso ${when}`,
  keptWithOtherMeaning: (deck) => `En ${deck}, con otro significado`,
  alreadyIn: (deck) => `Ya está en ${deck}`,
  similarIn: (deck) => `Hay una tarjeta parecida en ${deck}`,
  nextReview: (when) => `Próximo repaso ${when}`,
  openExisting: 'Abrir la existente',
  addMeaning: (meaning) => `Añadir «${meaning}» a esta tarjeta`,
  addThisMeaning: 'Añadir este significado',
  meaningAdded: 'Significado añadido',
  saveAnyway: 'Guardar de todos modos',
  checkFirst: 'Revisa antes de guardar',
  warnings: {
    'numbers-changed': 'Los números de esta traducción no coinciden con los tuyos.',
    repetition: 'Esta traducción se repite, así que probablemente está mal.',
    untranslated: 'Parte de este texto quedó sin traducir.',
    'characters-lost': 'El traductor no pudo escribir algunos caracteres.',
    'stand-in': 'Es un sustituto palabra por palabra, no una traducción real.',
  },
};

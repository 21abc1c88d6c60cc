import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const review: Catalogue['review'] = {
  title: 'Repaso',
  progress: 'Tarjetas repasadas',
  showAnswer: 'Ver respuesta',
  grades: { again: 'Repetir', hard: 'Difícil', good: 'Bien', easy: 'Fácil' },
  interval: (days) => count(days, 'día', 'días'),
  undo: 'Deshacer la última respuesta',
  next: 'Siguiente',
  finish: 'Terminar',
  nothingDue: 'Nada que repasar',
  nextDue: (when) => `Tu próximo repaso es ${when}.`,
  noCards: 'Guarda una traducción y aparecerá aquí.',
  summary: {
    dayDone: 'Listo por hoy',
    deckDone: 'Mazo listo por hoy',
    remembered: 'Recordadas',
    reviewed: (cards) => (cards === 1 ? 'repasada' : 'repasadas'),
    xp: 'XP',
    streak: (days) => (days === 1 ? 'día de racha' : 'días de racha'),
    comingUp: 'Próximos días',
    practise: (missed) =>
      missed === 1 ? 'Practicar la que fallaste' : `Practicar las ${missed} que fallaste`,
  },
};

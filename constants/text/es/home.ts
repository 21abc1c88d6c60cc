import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const home: Catalogue['home'] = {
  streakButton: (days) => `Racha de ${count(days, 'día', 'días')}. Abrir los logros`,
  today: 'Hoy',
  cardsDue: (cards) => (cards === 0 ? 'Todo al día' : count(cards, 'pendiente', 'pendientes')),
  xpToday: (xp, goal) => `${xp} de ${goal} XP hoy`,
  dailyGoal: 'Meta diaria',
  startReview: 'Empezar el repaso',
  findWords: 'Buscar palabras nuevas',
  signInToSave: 'Inicia sesión para guardar',
  wordOfDay: 'Palabra del día',
  wordNeedsConnection: 'Sin conexión: verás la palabra de hoy cuando vuelvas a conectarte.',
  practise: 'Practica',
  shortcuts: {
    Tutor: 'Tutor',
    Listening: 'Escucha',
    Stories: 'Historias',
    Pronunciation: 'Pronunciación',
  },
  hints: {
    tutor: 'Conversa y recibe correcciones',
    freeMessages: (left) => `${count(left, 'mensaje', 'mensajes')} gratis para hoy`,
    listening: (level) => `Un texto breve de nivel ${level}`,
    stories: 'Elige qué pasa después',
    speaking: 'Dilo y mira tu puntuación',
    offline: 'Necesita conexión',
  },
};

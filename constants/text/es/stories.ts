import type { Catalogue } from '@/constants/text/en';

export const stories: Catalogue['stories'] = {
  title: 'Historias',
  story: 'Historia',
  empty: {
    title: 'Aún no hay historias',
    message: 'Cada una se escribe para tu nivel, y tú eliges qué pasa después.',
  },
  newStory: 'Nueva historia',
  writing: 'Escribiendo tu historia…',
  stages: { unread: 'Nueva', begun: 'Sigue leyendo', finished: 'Terminada' },
  tapHint: 'Toca una palabra para traducirla y guardarla',
  choose: '¿Qué haces?',
  theEnd: 'Fin',
  earned: (xp) => `Has ganado ${xp} XP.`,
  otherEndings: 'Otras decisiones llevan a otros finales.',
  readAgain: 'Leer de nuevo',
};

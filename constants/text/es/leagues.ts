import { LEAGUE_SIZE } from '@wordwren/core';

import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

const remaining = (amount: number, one: string, other: string) =>
  `${amount === 1 ? 'Queda' : 'Quedan'} ${count(amount, one, other)}`;

export const leagues: Catalogue['leagues'] = {
  tiers: {
    bronze: 'Liga Bronce',
    silver: 'Liga Plata',
    gold: 'Liga Oro',
    diamond: 'Liga Diamante',
  },
  zones: { promoted: 'Zona de ascenso', stayed: 'Zona segura', demoted: 'Zona de descenso' },
  timeLeft: {
    days: (days) => remaining(days, 'día', 'días'),
    hours: (hours) => remaining(hours, 'hora', 'horas'),
    minutes: (minutes) => remaining(minutes, 'minuto', 'minutos'),
    none: 'Semana terminada',
  },
  place: (rank, size) => `Puesto ${rank} de ${size}`,
  you: (name) => `${name} (tú)`,
  xp: (xp) => count(xp, 'XP', 'XP'),
  outOfDate: 'Puede que la clasificación no esté al día. Se actualizará al conectar con Wordwren.',
  earnXp: 'Ganar XP',
  notJoined: {
    title: 'Únete a la liga de esta semana',
    message: `Con tus primeros XP de la semana entras en un grupo de hasta ${LEAGUE_SIZE} estudiantes.`,
  },
  guest: {
    title: 'Aprende en buena compañía',
    message: 'Inicia sesión para entrar en una liga semanal y subir de Bronce a Diamante.',
  },
};

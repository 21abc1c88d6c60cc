import { DAYS_PER_FREEZE, MAX_FREEZES } from '@wordwren/core';

import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const achievements: Catalogue['achievements'] = {
  title: 'Logros',
  byKey: {
    firstCard: { title: 'Primera ramita', goal: () => 'Guarda tu primera tarjeta' },
    collector: { title: 'Buen nido', goal: (cards) => `Guarda ${cards} tarjetas` },
    reviewer: { title: 'Vuelta y vuelta', goal: (cards) => `Repasa ${cards} tarjetas` },
    longMemory: { title: 'Buena memoria', goal: (cards) => `Domina ${cards} tarjetas` },
    weekStreak: { title: 'Primera chispa', goal: (days) => `Mantén una racha de ${days} días` },
    monthStreak: { title: 'Imparable', goal: (days) => `Mantén una racha de ${days} días` },
    highFlyer: { title: 'Altos vuelos', goal: (xp) => `Gana ${xp} XP` },
    goldLeague: { title: 'Alas de oro', goal: () => 'Compite en la Liga Oro' },
    talker: { title: 'Pico de oro', goal: (messages) => `Envía ${messages} mensajes al tutor` },
    listener: { title: 'Todo oídos', goal: (sets) => `Termina ${sets} ejercicios de escucha` },
    reader: { title: 'Devoralibros', goal: (stories) => `Termina ${stories} historias` },
    clearSpeaker: { title: 'Ruiseñor', goal: (phrases) => `Pronuncia bien ${phrases} frases` },
  },
  tally: (unlocked, total) => `${unlocked} de ${total} conseguidos`,
  unlocked: 'Conseguido',
  progress: (progress, threshold) => `${progress} de ${threshold}`,
  outOfDate: 'Puede que no estén al día. Se actualizarán al conectar con Wordwren.',
  streak: {
    current: (days) => `Racha de ${count(days, 'día', 'días')}`,
    longest: (days) => `La más larga: ${count(days, 'día', 'días')}`,
    freezes: (left) => `${left} de ${MAX_FREEZES} protectores`,
    aboutFreezes: `Cada ${DAYS_PER_FREEZE} días de racha ganas un protector, que cubre un día sin practicar.`,
  },
  guest: {
    title: 'Haz que cada día cuente',
    message: 'Inicia sesión para mantener una racha y conseguir logros.',
  },
};

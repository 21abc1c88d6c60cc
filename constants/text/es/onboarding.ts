import type { Catalogue } from '@/constants/text/en';

export const onboarding: Catalogue['onboarding'] = {
  step: (number, total) => `Paso ${number} de ${total}`,
  steps: {
    languages: {
      title: 'Hola, soy Wordwren',
      message: 'Traduce lo que quieras, guárdalo como tarjeta y repásalo antes de olvidarlo.',
    },
    goal: {
      title: 'Elige tu meta diaria',
      message: 'Cada tarjeta que repasas te da 1 XP. Puedes cambiar la meta cuando quieras.',
    },
    reminders: {
      title: '¿Te lo recuerdo?',
      message:
        'Con un poco cada día, las palabras no se olvidan. Elige tus notificaciones en Perfil.',
    },
  },
  continue: 'Continuar',
  allow: 'Permitir notificaciones',
  notNow: 'Ahora no',
};

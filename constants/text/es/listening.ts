import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const listening: Catalogue['listening'] = {
  title: 'Escucha',
  invitation: 'Entrena el oído',
  howItWorks: (language, level) =>
    `Escucha un texto breve en ${language.toLowerCase()} de nivel ${level} y responde a tres preguntas.`,
  noVoice: (language) =>
    `La escucha no está disponible en ${language.toLowerCase()}: este servidor no tiene voz para ese idioma.`,
  start: 'Empezar a escuchar',
  preparing: 'Escribiendo tu texto…',
  instruction: 'Escúchalo las veces que quieras',
  speeds: { normal: 'Normal', slow: 'Lento' },
  question: (number, total) => `Pregunta ${number} de ${total}`,
  check: 'Comprobar',
  score: (right, total) => `${count(right, 'acierto', 'aciertos')} de ${total}`,
  passage: 'Lo que has oído',
  answers: 'Respuestas',
  verdicts: { right: 'Respuesta correcta', wrong: 'Tu respuesta, que es incorrecta' },
  another: 'Otro texto',
};

import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const tutor: Catalogue['tutor'] = {
  title: 'Tutor',
  pickScenario: 'Empieza una conversación',
  scenarios: {
    cafe: { name: 'Cafetería', hint: 'Pide algo y paga', scene: 'El camarero se acerca a tu mesa' },
    hotel: { name: 'Hotel', hint: 'Pide habitación y resuelve dudas', scene: 'Llegas a recepción' },
    'free-talk': {
      name: 'Charla libre',
      hint: 'Habla de lo que quieras',
      scene: '¿De qué quieres hablar?',
    },
  },
  conversations: 'Tus conversaciones',
  noConversations: {
    title: 'Aún no has dicho nada',
    message: 'Elige una situación. Tus conversaciones se guardan aquí.',
  },
  howToBegin: (language) =>
    `Saluda en ${language.toLowerCase()}. No temas equivocarte: el tutor te corregirá.`,
  message: 'Mensaje',
  send: 'Enviar',
  holdToSpeak: 'Mantén pulsado para hablar',
  tooLong: (extra) => `${count(extra, 'carácter', 'caracteres')} de más`,
  writing: 'El tutor está escribiendo…',
  correction: 'Prueba así',
};

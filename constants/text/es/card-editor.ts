import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const cardEditor: Catalogue['cardEditor'] = {
  addTitle: 'Añadir tarjeta',
  editTitle: 'Editar tarjeta',
  pair: { sourceLang: 'Idioma del anverso', targetLang: 'Idioma del reverso' },
  front: 'Anverso',
  back: 'Reverso',
  suggested: 'Es una sugerencia. Cámbiala si quieres.',
  reading: 'Lectura (opcional)',
  example: 'Ejemplo (opcional)',
  exampleMeaning: 'Qué significa el ejemplo (opcional)',
  sideInvalid: (most) => `Escribe de 1 a ${count(most, 'carácter', 'caracteres')}.`,
  tooLong: 'Es demasiado largo.',
  unsaved: 'Cambios sin guardar',
  discardQuestion: '¿Salir sin guardar lo que escribiste?',
  discard: 'Descartar',
};

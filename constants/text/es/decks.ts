import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

const cardCount = (cards: number) => count(cards, 'tarjeta', 'tarjetas');

export const decks: Catalogue['decks'] = {
  title: 'Mazos',
  name: (name) => name ?? 'Recuperado',
  guest: {
    title: 'Conserva lo que buscas',
    message:
      'Inicia sesión para guardar traducciones como tarjetas y repasarlas en todos tus dispositivos.',
  },
  empty: {
    title: 'Aún no hay mazos',
    message: 'Guarda cualquier traducción y volverá antes de que la olvides.',
  },
  gone: { title: 'Ya no está', message: 'Esto se ha eliminado.' },
  translateSomething: 'Traducir algo',
  cardCount,
  lastUsedCount: (cards) => `Último usado · ${cardCount(cards)}`,
  dueBadge: (cards) => count(cards, 'para hoy', 'para hoy'),
  dueToday: (cards) => count(cards, 'pendiente hoy', 'pendientes hoy'),
  nothingDue: 'Nada pendiente hoy',
  newWaiting: (cards) => count(cards, 'nueva en espera', 'nuevas en espera'),
  when: { today: 'hoy', tomorrow: 'mañana', inDays: (days) => `en ${count(days, 'día', 'días')}` },
  reviewAll: 'Repasar todo',
  reviewDeck: 'Repasar este mazo',
  favorite: (deck) => `Añadir ${deck} a favoritos`,
  unfavorite: (deck) => `Quitar ${deck} de favoritos`,
  newDeck: 'Nuevo mazo',
  create: 'Crear mazo',
  nameLabel: 'Nombre del mazo',
  nameInvalid: (most) => `Ponle un nombre de 1 a ${most} caracteres.`,
  options: 'Opciones del mazo',
  rename: 'Cambiar el nombre',
  delete: 'Eliminar mazo',
  deleteQuestion: (deck, cards) =>
    cards === 0
      ? `¿Eliminar «${deck}»? No tiene tarjetas.`
      : `¿Eliminar «${deck}», con ${cardCount(cards)}? No se puede deshacer.`,
  search: 'Buscar en este mazo',
  noMatch: {
    title: 'Ninguna tarjeta coincide',
    message: 'Prueba con menos letras o con la otra cara de la tarjeta.',
  },
  noCards: {
    title: 'Aún no hay tarjetas',
    message: 'Añade una aquí o guarda una traducción en este mazo.',
  },
  addCard: 'Añadir tarjeta',
  card: {
    title: 'Tarjeta',
    statuses: { new: 'Nueva', learning: 'Aprendiendo', review: 'En repaso', mastered: 'Dominada' },
    due: (when) => `toca ${when}`,
    edit: 'Editar tarjeta',
    move: 'Mover a otro mazo',
    chooser: {
      confirm: (deck) => `Mover a ${deck}`,
      noDeck: 'Aún no hay otro mazo. Crea uno.',
      createAndConfirm: 'Crear mazo y mover',
    },
    movedTo: (deck) => `Movida a ${deck}`,
    delete: 'Eliminar tarjeta',
    deleteQuestion: '¿Eliminar esta tarjeta? No se puede deshacer.',
  },
};

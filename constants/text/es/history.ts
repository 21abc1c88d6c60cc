import type { Catalogue } from '@/constants/text/en';

const days = new Intl.DateTimeFormat('es', { day: 'numeric', month: 'short' });

export const history: Catalogue['history'] = {
  title: 'Historial',
  search: 'Buscar en el historial',
  details: (from, to, date) => `${from} a ${to.toLowerCase()} · ${days.format(date)}`,
  remove: (text) => `Eliminar «${text}»`,
  clear: 'Eliminar todo el historial',
  clearWarning:
    'Se eliminarán todas tus traducciones anteriores y no podrás recuperarlas. Tus tarjetas se conservan.',
  confirmClear: 'Eliminar todo',
  emptyTitle: 'Aún no hay traducciones',
  emptyMessage: 'Lo que traduzcas quedará aquí, para leerlo o guardarlo incluso sin conexión.',
  emptyAction: 'Traducir algo',
  noMatch: 'No hay resultados',
  noMatchAdvice: 'Prueba con parte de una palabra, en cualquiera de los dos idiomas.',
};

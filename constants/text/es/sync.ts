import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

const changes = (amount: number) => count(amount, 'cambio', 'cambios');

export const sync: Catalogue['sync'] = {
  phases: {
    signedOut: (waiting) =>
      waiting > 0
        ? `Vuelve a iniciar sesión para sincronizar ${changes(waiting)}`
        : 'Vuelve a iniciar sesión para sincronizar',
    offline: (waiting) =>
      waiting > 0
        ? `Sin conexión · ${changes(waiting)} por sincronizar`
        : 'Sin conexión · sincronización en pausa',
    firstSync: () => 'Descargando tus tarjetas y repasos',
    refused: (refused) => `El servidor rechazó ${changes(refused)}; no se ha perdido nada`,
    waiting: (waiting) => `${changes(waiting)} por sincronizar`,
    synced: () => 'Todo sincronizado',
  },
  refusal: 'El servidor rechazó algunos cambios.',
  refusalDetail: 'Siguen guardados en este dispositivo.',
};

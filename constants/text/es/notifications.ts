import type { Catalogue } from '@/constants/text/en';

export const notifications: Catalogue['notifications'] = {
  notAllowed: 'Este dispositivo no permite las notificaciones de Wordwren.',
  allow: 'Permitir notificaciones',
};

import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const profile: Catalogue['profile'] = {
  guest: 'Sin cuenta',
  guestInvitation: 'Inicia sesión para guardar tarjetas, mantener una racha y entrar en una liga.',
  noEmail: 'Tu cuenta',
  achievements: 'Logros',

  learning: 'Aprendizaje',
  nativeLang: 'Hablo',
  targetLang: 'Aprendo',
  level: 'Mi nivel',
  levels: {
    unsure: 'No lo sé',
    A1: 'A1 · Principiante',
    A2: 'A2 · Elemental',
    B1: 'B1 · Intermedio',
    B2: 'B2 · Intermedio alto',
    C1: 'C1 · Avanzado',
    C2: 'C2 · Experto',
  },
  dailyGoal: 'Meta diaria',
  goals: { 10: 'Tranquila', 20: 'Constante', 50: 'Ambiciosa' },
  xpPerDay: (xp) => `${xp} XP al día`,

  notifications: 'Notificaciones',
  notices: {
    notifyStreak: { title: 'Recordatorio de racha', subtitle: 'Si aún no has practicado' },
    notifyWordOfDay: { title: 'Palabra del día', subtitle: 'Una palabra nueva cada día' },
    notifyAchievements: { title: 'Logros nuevos', subtitle: 'Cuando consigues uno' },
    notifyLeagues: { title: 'Resultados de liga', subtitle: 'Cómo acabaste la semana' },
    notifyFavoriteDecks: {
      title: 'Mazos favoritos',
      subtitle: 'Tarjetas añadidas en otro dispositivo',
    },
  },
  reminderTime: 'Hora del recordatorio',

  about: 'Acerca de',
  credits: 'Créditos',
  privacy: 'Privacidad',

  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  signedOut: 'Has cerrado la sesión.',
  unsyncedTitle: 'Aún sin sincronizar',
  unsyncedWarning: (changes) =>
    `${count(changes, 'cambio no ha', 'cambios no han')} llegado al servidor. Lo pendiente se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.`,
  signOutAnyway: 'Cerrar sesión igualmente',
  deleteAccount: 'Eliminar cuenta',
  deleteWarning:
    'Se borrarán para siempre tus mazos, tarjetas, historial, racha y ligas. Esto no cancela una suscripción: hazlo en tu tienda de aplicaciones.',
  deleteOffline: 'Necesitas conexión para eliminar tu cuenta.',
  typeToConfirm: (word) => `Escribe ${word} para confirmar`,
  wordDiffers: (word) => `Esa no es la palabra ${word}.`,
  deleteForGood: 'Eliminar mi cuenta',
  deleted: 'Tu cuenta se ha eliminado.',
};

import type { Catalogue } from '@/constants/text/en';
import { countingIn } from '@/constants/text/plural';

export const count = countingIn('es');

export const common: Catalogue['common'] = {
  locale: 'es',
  appName: 'Wordwren',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  save: 'Guardar',
  edit: 'Editar',
  move: 'Mover',
  delete: 'Eliminar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  loading: 'Cargando',
  signIn: 'Iniciar sesión',
  openSettings: 'Abrir Ajustes',
  swapLanguages: 'Intercambiar idiomas',
  pro: 'PRO',
  couldNotLoad: 'No se pudo cargar',
  couldNotStart: 'Wordwren no pudo abrir tus tarjetas',
  couldNotStartAdvice:
    'Si está abierto en otra pestaña o ventana, ciérrala. Si no, libera espacio. No se ha perdido nada.',
  genders: { m: 'm.', f: 'f.', n: 'n.', c: 'c.' },
  tabs: {
    Home: 'Inicio',
    Translate: 'Traducir',
    Decks: 'Mazos',
    Leagues: 'Ligas',
    Profile: 'Perfil',
  },
};

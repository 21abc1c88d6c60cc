import { FREE_MESSAGES_PER_DAY } from '@wordwren/core';

import type { Catalogue } from '@/constants/text/en';

export const pro: Catalogue['pro'] = {
  name: 'Wordwren Pro',
  pitch: 'Habla, lee y viaja sin límites',
  benefits: {
    tutor: {
      title: 'Tutor sin límites',
      detail: `El plan gratuito incluye ${FREE_MESSAGES_PER_DAY} mensajes al día`,
    },
    scan: { title: 'Escáner de texto', detail: 'Traduce menús y carteles' },
    pronunciation: { title: 'Puntúa tu pronunciación', detail: 'Descubre qué palabras mejorar' },
    stories: { title: 'Historias interactivas', detail: 'Elige qué pasa después' },
    noAds: { title: 'Sin anuncios', detail: 'Solo tú y las palabras' },
  },
  plans: 'Planes',
  periods: {
    monthly: { name: 'Mensual', price: (price) => `${price} al mes` },
    yearly: { name: 'Anual', price: (price) => `${price} al año` },
  },
  subscribe: 'Suscribirme',
  signInToSubscribe: 'Inicia sesión para suscribirte',
  terms: 'La suscripción se renueva hasta que la canceles en tu tienda de aplicaciones.',
  restore: 'Restaurar',
  manage: 'Gestionar',
  seePro: 'Hazte Pro',
  welcome: 'Te damos la bienvenida a Wordwren Pro',
  alreadyPro: 'Ya tienes Wordwren Pro. Todo esto es tuyo.',
  nothingToRestore: 'No se encontró ninguna suscripción activa.',
  noBilling: 'Las compras no están disponibles en esta versión de Wordwren.',
  offline: 'Sin conexión: conéctate para suscribirte o restaurar.',
  subscription: 'Suscripción',
  freePlan: 'Plan gratuito',
  freeForGood: 'La traducción y las tarjetas son siempre gratis',
  activeUntil: (date) => `Activa hasta el ${date}`,
  endedOn: (date) => `Pro terminó el ${date}`,
  obstacles: {
    guest: {
      title: 'Inicia sesión para continuar',
      message: 'Una cuenta guarda tu práctica, tus XP y tu racha.',
    },
    offline: {
      title: 'No tienes conexión',
      message: 'Esto necesita internet. Tus mazos y repasos siguen funcionando.',
    },
    'no-model': {
      title: 'No disponible en este servidor',
      message:
        'El tutor, la escucha y las historias no están configurados. La traducción y tus tarjetas siguen funcionando.',
    },
    'not-pro': {
      title: 'Parte de Wordwren Pro',
      message:
        'Pro añade historias, el escáner, ejercicios de pronunciación y un tutor sin límites.',
    },
  },
};

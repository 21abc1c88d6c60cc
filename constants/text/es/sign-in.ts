import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const signIn: Catalogue['signIn'] = {
  title: 'Tu cuenta',
  reasons: {
    welcome: {
      title: 'Conserva lo que aprendes',
      message: 'Una cuenta gratuita guarda tus tarjetas y tu racha en todos tus dispositivos.',
    },
    save: {
      title: 'Inicia sesión para guardar la tarjeta',
      message: 'Se guardará en cuanto entres. La cuenta es gratuita.',
    },
    expired: {
      title: 'Vuelve a iniciar sesión',
      message: 'Tu sesión ha terminado. Tus tarjetas siguen en este dispositivo.',
    },
  },
  modes: { register: 'Crear cuenta', login: 'Iniciar sesión' },
  email: 'Correo electrónico',
  emailInvalid: 'Escribe una dirección como nombre@example.com.',
  password: 'Contraseña',
  passwordHint: (least) => `Al menos ${least} caracteres.`,
  passwordLength: (least, most) => `Usa entre ${least} y ${most} caracteres.`,
  passwordMissing: 'Escribe tu contraseña.',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  forgot: '¿La olvidaste? Entra con un código',
  continueWith: { apple: 'Continuar con Apple', google: 'Continuar con Google' },
  platformRefused: 'No se pudo confirmar el inicio de sesión. Inténtalo de nuevo.',
  tryAgainIn: (minutes) =>
    `Demasiados intentos. Vuelve a probar en ${count(minutes, 'minuto', 'minutos')}.`,
  offline: 'Necesitas conexión para iniciar sesión.',
  asGuest: 'Continuar sin cuenta',
  later: 'Ahora no',
  code: {
    title: 'Código de acceso',
    askTitle: 'Recibe un código por correo',
    askMessage: 'Con él puedes entrar y elegir una contraseña nueva.',
    send: 'Enviar código',
    sentTitle: 'Revisa tu correo',
    sentMessage: (email, minutes) =>
      `Si ${email} tiene una cuenta, el código va de camino. Vale durante ${minutes} minutos.`,
    label: 'Código',
    invalid: (digits) => `Escribe los ${digits} dígitos del correo.`,
    newPassword: 'Contraseña nueva (opcional)',
    newPasswordHint: 'La primera vez que usas un código, tu contraseña anterior deja de valer.',
    askAgain: '¿No ha llegado? Pide otro código',
  },
};

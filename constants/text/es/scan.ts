import type { Catalogue } from '@/constants/text/en';

export const scan: Catalogue['scan'] = {
  title: 'Escáner',
  direction: (from, to) => `Del ${from.toLowerCase()} al ${to.toLowerCase()}`,
  take: 'Tomar foto',
  pick: 'Elegir de la galería',
  again: 'Escanear otra foto',
  photo: 'Tu foto',
  reading: 'Leyendo el texto…',
  tapBlock: 'Toca un texto marcado para traducirlo.',
  noText: 'No se detectó texto, acércate más',
  failed: 'Esta foto no se ha leído.',
  denied: {
    title: 'La cámara está desactivada',
    message: 'Permite el acceso en Ajustes o elige una foto.',
  },
  noCamera: { title: 'La cámara no se inició', message: 'Puedes elegir una foto.' },
};

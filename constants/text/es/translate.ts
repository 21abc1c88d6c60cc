import type { Catalogue } from '@/constants/text/en';

const numbers = new Intl.NumberFormat('es');

export const translate: Catalogue['translate'] = {
  pair: { sourceLang: 'Traducir del', targetLang: 'Traducir al' },
  field: 'Texto para traducir',
  placeholder: 'Una palabra o frase',
  clear: 'Borrar el texto',
  scan: 'Escanear texto',
  speak: 'Hablar',
  transcribing: 'Escribiendo lo que dijiste…',
  length: (used, limit) => `${numbers.format(used)} / ${numbers.format(limit)}`,
  wasCut: (limit) => `El texto se recortó a sus primeros ${numbers.format(limit)} caracteres.`,
  emptyTitle: 'Busca, guarda y recuerda',
  emptyMessage:
    'Mira qué significa una palabra y cómo se usa. Con un toque se convierte en una tarjeta.',
  turnAround: (language) => `Traducir del ${language.toLowerCase()}`,
  failed: 'Este texto no se ha traducido.',
  tryAgain: 'Volver a intentarlo',
  synonyms: 'Sinónimos',
  examples: 'Ejemplos',
  tapAnyWord: 'Toca una palabra',
  sources: 'De dónde salen estas entradas',
};

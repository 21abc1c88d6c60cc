import type { Catalogue } from '@/constants/text/en';

export const credits: Catalogue['credits'] = {
  thanks: 'Wordwren se apoya en el trabajo que estas personas han compartido con todo el mundo.',
  dictionary: 'Diccionario',
  starterDictionary:
    'El diccionario básico de palabras, frases y ejemplos cotidianos lo escribió un modelo de lenguaje, así que puede tener errores.',
  engines: 'Modelos y voces',
  purposes: {
    translations: 'Traducciones de palabras',
    glosses: 'Definiciones',
    sentences: 'Frases de ejemplo',
    meanings: 'Sinónimos en inglés',
    translating: 'Traducción de frases',
    translatingMore: 'Traducción de otros idiomas',
    recognising: 'Reconocimiento de voz',
    speaking: 'Voces naturales',
    speakingMore: 'Voces básicas',
    baseVoice: 'La base de muchas de estas voces',
    scanning: 'Escáner de texto',
  },
};

import type { Catalogue } from '@/constants/text/en';

import { count } from './common';

export const lookup: Catalogue['lookup'] = {
  title: 'Consultar',
  result: 'Traducción',
  translating: 'Traduciendo…',
  loadingModel: 'Preparando estos idiomas. La primera vez puede tardar un minuto.',
  offline: 'Sin conexión: traducción no disponible',
  origins: {
    starter: 'Diccionario básico',
    dictionary: 'Diccionario',
    generated: 'Generado por IA',
    'model-server': 'Traducción con IA',
    'embedded-model': 'Traducción automática',
    'stand-in': 'Palabra por palabra',
    unchanged: 'Sin cambios',
    history: 'Tu historial',
  },
  translationOf: (word) => `Traducción de «${word}»`,
  viaEnglish: (word) => `a través del inglés «${word}»`,
  copy: 'Copiar',
  copied: 'Copiado',
  notCopied: 'No se pudo copiar el texto.',
  meanings: 'Significados',
  moreMeanings: (amount) => count(amount, 'significado más', 'significados más'),
  asWritten: 'Tal como está escrito',
  formOf: (form) => `«${form}» es una forma de`,
  use: (word) => `Usar «${word}»`,
  generatedEntry:
    'Ningún diccionario tiene esta palabra. Esta entrada la escribió una IA y puede tener errores.',
  partsOfSpeech: {
    noun: 'Sustantivo',
    verb: 'Verbo',
    adjective: 'Adjetivo',
    adverb: 'Adverbio',
    pronoun: 'Pronombre',
    preposition: 'Preposición',
    conjunction: 'Conjunción',
    determiner: 'Determinante',
    numeral: 'Numeral',
    interjection: 'Interjección',
    particle: 'Partícula',
    name: 'Nombre propio',
    phrase: 'Expresión',
    other: 'Otros',
  },
};

import type { Catalogue } from '@/constants/text/en';

export const pronunciation: Catalogue['pronunciation'] = {
  title: 'Pronunciación',
  sources: { cards: 'De tus tarjetas', starter: 'Una frase de viaje' },
  record: 'Grabar',
  recordAgain: 'Grabar de nuevo',
  next: 'Siguiente frase',
  advice: (passingScore) => `Escucha y repite. Con ${passingScore} puntos o más ganas XP.`,
  unheardLanguage: (language) => `Este servidor no reconoce el ${language.toLowerCase()} hablado.`,
  score: (score) => `Puntuación: ${score} de 100`,
  passed: 'Bien dicho',
  failed: 'Sigue practicando',
  heard: 'Lo que hemos oído',
  mismatched: 'Palabras para practicar',
};

import { dictionaryFiles, glossLine } from './dictionary-files';

export const SAMPLE_LANGUAGES = ['es', 'fr', 'de', 'uk', 'el', 'ja', 'th', 'zh'] as const;

/** A few lines of our own for each language, in the formats of the public files. */
export const SAMPLE_DICTIONARIES = {
  ...dictionaryFiles('es', {
    translations: [
      'bank {n} (a ridge of sand under water) :: bajío {m}',
      'bank {n} (firm that holds money) :: banca {f}, banco {m}',
      'found {v} (to set up) :: fundar',
      'harbor {n} (shelter for ships) :: puerto {m}',
      'rooster {n} (male chicken) :: gallo {m}',
      'seal {n} (a stamp in wax) :: sello {m}',
      'seal {n} (sea mammal) :: foca {f}',
      'shut {v} (to close) :: cerrar',
      'shutting {n} (a closing) :: cerrojazo {m} [colloquial]',
      'lorry {n} (goods vehicle) SEE: truck ::',
      'truck {n} (heavy goods vehicle) :: troca {f} [Mexico, slang], camión {m}',
    ],
    glosses: [
      glossLine('banco|bancos', { noun: ['bank', 'bench'] }),
      glossLine('camión|camiones', { noun: ['truck, lorry'] }),
      glossLine('cerrar|cierra', { verb: ['to shut'] }),
      glossLine('dar|dio|doy', { verb: ['to give'] }),
      glossLine('darse cuenta', { verb: ['(idiomatic) to realize'] }),
      glossLine('foca|focas', { noun: ['seal'] }),
      glossLine('gallo', { noun: ['cock, rooster'] }),
      glossLine('joderse', { verb: ['(vulgar) to go awry'] }),
      glossLine('sentar|siento', { verb: ['(transitive) to seat', '(reflexive) to sit down'] }),
      glossLine('sostén', { noun: ['bra (it supports the breasts)'] }),
      glossLine('sello|sellos', { noun: ['stamp', 'seal'] }),
      glossLine('susurrar|susurró|susurro', { verb: ['to whisper'] }),
      glossLine('susurro', { noun: ['murmur'] }),
      glossLine('venir|vino|vengo', { verb: ['to come'] }),
      glossLine('vino|vinos', { noun: ['wine'] }),
    ],
    sentences: [
      ['The seals are asleep on the ice.', 'Las focas duermen sobre el hielo.'],
      ['We saw a seal near the boat.', 'Vimos una foca cerca del barco.'],
      ['The hunters killed a seal there.', 'Los cazadores mataron una foca allí.'],
      ['That seal took my fucking fish.', 'Esa foca se llevó mi pescado.'],
      ['The bank shuts at two.', 'El banco cierra a las dos.'],
    ],
  }),
  ...dictionaryFiles('fr', {
    translations: ['seal {n} (a stamp in wax) :: sceau {m}', 'seal {n} (sea mammal) :: phoque {m}'],
    glosses: [
      glossLine('manger|mangé|mange|avoir + past participle', { verb: ['(transitive) to eat'] }),
      glossLine('évanouir|évanouis', { verb: ['(reflexive) to faint'] }),
      glossLine('vite fait, bien fait|vite fait', { phrase: ['in no time'] }),
      glossLine('bistro', { noun: ['small restaurant'] }),
      glossLine('bistrot', { noun: ['Alternative form of bistro'] }),
    ],
    sentences: [['We saw a seal near the boat.', 'Nous avons vu un phoque près du bateau.']],
  }),
  ...dictionaryFiles('de', {
    glosses: [
      glossLine('Termin', { noun: ['deadline'] }),
      glossLine('Frist', { noun: ['deadline'] }),
      glossLine('Imker', { noun: ['beekeeper (of either sex)', 'apiarist'] }),
      glossLine('dennoch', { adv: ['still, nevertheless'] }),
      glossLine('Kröte', { noun: ['toad'] }),
      glossLine('Weg', { noun: ['path'] }),
      glossLine('weg', { adv: ['away'] }),
    ],
  }),
  ...dictionaryFiles('uk', {
    glosses: [
      glossLine('строк|strok|стро́ки', { noun: ['deadline'] }),
      glossLine('ще', { adv: ['still'] }),
      glossLine('однак', { adv: ['however, nevertheless, still'] }),
    ],
  }),
  ...dictionaryFiles('el', { glosses: [glossLine('όραση', { noun: ['eyesight'] })] }),
  ...dictionaryFiles('ja', {
    translations: ['chew {v} (to grind with the teeth) :: 噛む /かむ, kamu/'],
    glosses: [
      glossLine('karaage', { romanization: ['Rōmaji transcription of からあげ'] }),
      glossLine('からあげ'),
      glossLine('唐揚げ', { noun: ['karaage; fried chicken'] }),
    ],
  }),
  ...dictionaryFiles('th', {
    glosses: [
      glossLine('ส้มตำ|sôm-dtam', { noun: ['som tam.'] }),
      glossLine('กบ|dtuua|ตัว|gòp', { noun: ['(classifier ตัว) frog.'] }),
    ],
  }),
  ...dictionaryFiles('zh', {
    glosses: [glossLine('餃子', { noun: ['dumpling'] }), glossLine('饺子')],
  }),
};

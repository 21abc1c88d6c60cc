import type { DataCredit } from '../dictionary';
import type { Language } from '../languages';

/** One with no language is a base from which the others were tuned. */
type VoiceCredit = Omit<DataCredit, 'id'> & { lang: Language | null };

function creativeCommons(
  licence: string,
  path: string,
): Pick<DataCredit, 'licence' | 'licenceUrl'> {
  return { licence, licenceUrl: `https://creativecommons.org/${path}/` };
}

const PUBLIC_DOMAIN = creativeCommons('Public domain', 'publicdomain/mark/1.0');
const CC0 = creativeCommons('CC0', 'publicdomain/zero/1.0');
const CC_BY = creativeCommons('CC BY', 'licenses');
const CC_BY_4 = creativeCommons('CC BY 4.0', 'licenses/by/4.0');
const CC_BY_SA_4 = creativeCommons('CC BY-SA 4.0', 'licenses/by-sa/4.0');
const CC_BY_SA_3_ES = creativeCommons('CC BY-SA 3.0 ES', 'licenses/by-sa/3.0/es');
const APACHE = { licence: 'Apache 2.0', licenceUrl: 'https://www.apache.org/licenses/LICENSE-2.0' };

const OPEN_HOME = {
  authors: 'Open Home Foundation voice datasets',
  url: 'https://github.com/OHF-Voice/voice-datasets',
  ...CC0,
};
const RASA = {
  authors: 'Rasa, AI4Bharat',
  url: 'https://huggingface.co/datasets/ai4bharat/Rasa',
  ...CC_BY_4,
};

/** The recordings behind each of the server's default Piper voices. */
// prettier-ignore
export const VOICE_CREDITS: VoiceCredit[] = [
  { lang: 'en', name: 'ljspeech', authors: 'LJ Speech, Keith Ito; trained by Bryce Beattie', url: 'https://keithito.com/LJ-Speech-Dataset/', ...PUBLIC_DOMAIN },
  { lang: 'es', name: 'davefx', ...OPEN_HOME },
  { lang: 'fr', name: 'siwis', authors: 'The SIWIS French speech database', url: 'https://datashare.is.ed.ac.uk/handle/10283/2353', ...CC_BY_4 },
  { lang: 'de', name: 'thorsten', authors: 'Thorsten-Voice, Thorsten Müller', url: 'https://github.com/thorstenMueller/Thorsten-Voice', ...CC0 },
  { lang: 'it', name: 'paola', ...OPEN_HOME },
  { lang: 'pt', name: 'faber', ...OPEN_HOME },
  { lang: 'nl', name: 'pim', ...OPEN_HOME },
  { lang: 'nb', name: 'talesyntese', authors: 'Språkbanken, National Library of Norway', url: 'https://www.nb.no/sprakbanken/en/resource-catalogue/oai-nb-no-sbr-15/', ...CC0 },
  { lang: 'fi', name: 'harri', authors: 'Finnish Single Speaker Speech Dataset', url: 'https://www.kaggle.com/bryanpark/finnish-single-speaker-speech-dataset', ...CC0 },
  { lang: 'is', name: 'talromur', authors: 'The Talrómur corpus', url: 'https://hdl.handle.net/20.500.12537/104', ...CC_BY_4 },
  { lang: 'pl', name: 'darkman', ...OPEN_HOME },
  { lang: 'cs', name: 'jirka', ...OPEN_HOME },
  { lang: 'sk', name: 'lili', ...OPEN_HOME },
  { lang: 'bg', name: 'dimitar', ...OPEN_HOME },
  { lang: 'ro', name: 'mihai', ...OPEN_HOME },
  { lang: 'hu', name: 'imre', ...OPEN_HOME },
  { lang: 'el', name: 'rapunzelina', authors: 'Greek Single Speaker Speech Dataset', url: 'https://www.kaggle.com/datasets/bryanpark/greek-single-speaker-speech-dataset', ...CC0 },
  { lang: 'ru', name: 'denis', ...OPEN_HOME },
  { lang: 'uk', name: 'lada', authors: 'OpenTTS Lada, speech-uk', url: 'https://huggingface.co/datasets/speech-uk/opentts-lada', ...APACHE },
  { lang: 'et', name: 'news', authors: 'Speech Corpus of Estonian News Sentences, University of Tartu', url: 'https://metashare.ut.ee/repository/browse/speech-corpus-of-estonian-news-sentences/37b7c5d6a0d411eebb4773db10791bcfb0c0cf788d2d4030bfaf2f2e6e55dd8d/', ...CC_BY },
  { lang: 'ca', name: 'upc_ona', authors: 'FestCat, Universitat Politècnica de Catalunya', url: 'https://collectivat.cat/asr#upc-festcat-tts-corpora', ...CC_BY_SA_3_ES },
  { lang: 'fa', name: 'amir', authors: 'Datacula', url: 'https://datacula.com/tts-databases', ...CC0 },
  { lang: 'hi', name: 'rasa_female', ...RASA },
  { lang: 'bn', name: 'rasa_female', ...RASA },
  { lang: 'ta', name: 'google', authors: 'Tamil speech data, Google', url: 'https://openslr.org/65/', ...CC_BY_SA_4 },
  { lang: 'vi', name: 'vais1000', authors: 'The VAIS-1000 corpus', url: 'https://ieee-dataport.org/documents/vais-1000-vietnamese-speech-synthesis-corpus', ...CC_BY_4 },
  { lang: null, name: 'hifi_tts_92', authors: 'Cori Samuel, in Hi-Fi TTS by Bakhturina, Lavrukhin, Ginsburg and Zhang, NVIDIA', url: 'https://www.openslr.org/109/', ...CC_BY_4 },
];

/** The open models and programs that the server runs by default. */
export const ENGINE_CREDITS = [
  {
    job: 'translating',
    name: 'OPUS-MT',
    authors: 'Language Technology Research Group, University of Helsinki',
    url: 'https://github.com/Helsinki-NLP/Opus-MT',
    licence: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    job: 'translatingMore',
    name: 'M2M-100',
    authors: 'Facebook AI Research',
    url: 'https://github.com/facebookresearch/fairseq/tree/main/examples/m2m_100',
    licence: 'MIT',
    licenceUrl: 'https://opensource.org/license/mit',
  },
  {
    job: 'recognising',
    name: 'Whisper',
    authors: 'OpenAI',
    url: 'https://github.com/openai/whisper',
    licence: 'MIT',
    licenceUrl: 'https://opensource.org/license/mit',
  },
  {
    job: 'scanning',
    name: 'Tesseract',
    authors: 'Tesseract OCR contributors',
    url: 'https://github.com/tesseract-ocr/tesseract',
    licence: 'Apache 2.0',
    licenceUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
] as const;

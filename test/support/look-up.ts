import { lexicalContract } from '@wordwren/core';

/** Ways to ask a test server about a word. `pair` is written as `en-es`. */
export function lookUpsOn(server) {
  return {
    async entries(word: string, pair: string) {
      const [lang, targetLang] = pair.split('-');
      const { body } = await server.guest
        .get('/lexical')
        .query({ word, lang, targetLang })
        .expect(200);
      return lexicalContract.reply.parse(body).entries;
    },
    answer(text: string, pair: string) {
      const [sourceLang, targetLang] = pair.split('-');
      return server.dictionary.translate({ text, sourceLang, targetLang });
    },
  };
}

export function firstTranslations({ senses }) {
  return senses.map(({ translations }) => translations[0].text);
}

export function highlights({ source, target, sourceHighlight, targetHighlight }) {
  return [source.slice(...sourceHighlight), target.slice(...targetHighlight)];
}

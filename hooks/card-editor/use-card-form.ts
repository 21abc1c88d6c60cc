import { zodResolver } from '@hookform/resolvers/zod';
import { cardTextSchema, LANGUAGES, studiedText, matchKey, type CardText } from '@wordwren/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const { reading, exampleSource, exampleTarget } = cardTextSchema.shape;
const language = z.enum(LANGUAGES);
const blankToNull = z.string().transform((text) => text.trim() || null);

const cardFormSchema = cardTextSchema.extend({
  frontLang: language,
  backLang: language,
  lang: language,
  reading: blankToNull.pipe(reading),
  exampleSource: blankToNull.pipe(exampleSource),
  exampleTarget: blankToNull.pipe(exampleTarget),
});

export type CardForm = UseFormReturn<z.input<typeof cardFormSchema>, unknown, CardText>;

export function useCardForm(text: CardText): CardForm {
  return useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: {
      ...text,
      reading: text.reading ?? '',
      exampleSource: text.exampleSource ?? '',
      exampleTarget: text.exampleTarget ?? '',
    },
  });
}

/** The gender has no field, so it goes when the word that it belonged to does. */
export function withoutStaleGender(edited: CardText, original: CardText): CardText {
  const wordOf = (text: CardText) => matchKey(studiedText(text), text.lang);
  return wordOf(edited).includes(wordOf(original)) ? edited : { ...edited, gender: null };
}

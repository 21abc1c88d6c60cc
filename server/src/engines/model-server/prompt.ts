import { readFile } from 'node:fs/promises';

import type { Language } from '@wordwren/core';

const PROMPTS_FOLDER = new URL('../../../prompts/', import.meta.url);

const languageNames = new Intl.DisplayNames('en', { type: 'language' });
const VARIETIES: Partial<Record<Language, string>> = { pt: 'pt-BR', zh: 'zh-Hans', sr: 'sr-Cyrl' };

/** The language's English name, with the variety that Wordwren teaches. */
export function languageName(lang: Language): string {
  return languageNames.of(VARIETIES[lang] ?? lang) ?? lang;
}

export async function renderPrompt(name: string, values: Record<string, string>): Promise<string> {
  const template = await readFile(new URL(`${name}.txt`, PROMPTS_FOLDER), 'utf8');
  return template.trim().replace(/\{\{(\w+)\}\}/g, (_place, key: string) => {
    const value = values[key];
    if (value === undefined) throw new Error(`The prompt ${name} needs a value for ${key}.`);
    return value;
  });
}

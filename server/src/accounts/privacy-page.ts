import { readFile } from 'node:fs/promises';

import type { FileReply, Language } from '@wordwren/core';

export async function privacyPage(lang: Language | undefined): Promise<FileReply> {
  const file = lang === 'es' ? 'privacy.es.html' : 'privacy.en.html';
  return {
    bytes: await readFile(new URL(`../../pages/${file}`, import.meta.url)),
    headers: { 'content-type': 'text/html; charset=utf-8' },
  };
}

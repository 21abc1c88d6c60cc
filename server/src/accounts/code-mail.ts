import { CODE_MINUTES } from '@wordwren/core';

import type { IssuedCode } from './codes';
import type { Mail } from './mailer';

const inEnglish = (code: string) => ({
  subject: 'Your Wordwren sign-in code',
  paragraphs: [
    `Your code is ${code}`,
    `Type it into Wordwren within ${CODE_MINUTES} minutes. It works once.`,
    'If you did not ask for it, you can ignore this message.',
  ],
});

const inSpanish = (code: string) => ({
  subject: 'Tu código de acceso a Wordwren',
  paragraphs: [
    `Tu código es ${code}`,
    `Escríbelo en Wordwren antes de ${CODE_MINUTES} minutos. Solo sirve una vez.`,
    'Si no lo has pedido tú, puedes ignorar este mensaje.',
  ],
});

export function codeMail({ email, code, nativeLang }: IssuedCode): Mail {
  const { subject, paragraphs } = nativeLang === 'es' ? inSpanish(code) : inEnglish(code);
  return { to: email, subject, text: paragraphs.join('\n\n') };
}

import { createTransport } from 'nodemailer';

import type { Infrastructure } from '../infrastructure';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

/** Null when the settings name no SMTP server. */
export function createMailer({ settings }: Infrastructure): Mailer | null {
  if (!settings.SMTP_URL) return null;
  const transport = createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

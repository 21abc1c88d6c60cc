import type { Infrastructure } from '../infrastructure';

export type Mailer = { send(mail: { to: string; subject: string; text: string }): Promise<void> };

export function createMailer(_infrastructure: Infrastructure): Mailer | null {
  return null;
}

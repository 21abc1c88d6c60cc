import type { Mailer } from '../../server/src/accounts/mailer';
import type { Dependencies } from '../../server/src/dependencies';
import type { StandIn } from './stand-in';

const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

export function mailStandIn({ mailer }: Dependencies): StandIn {
  if (mailer) return { report: { 'E-mail': 'real: the server at SMTP_URL' } };
  return {
    replaces: { mailer: printingMailer },
    report: { 'E-mail': 'stand-in: sign-in codes are printed here (set SMTP_URL to send them)' },
  };
}

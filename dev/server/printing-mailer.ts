import type { Mailer } from '../../server/src/mail/mailer.ts';

/** Prints to standard error, which leaves the output of `admin --json` intact. */
export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.error(`\nMail to ${to}: ${subject}\n\n${text}`);
    return Promise.resolve();
  },
};

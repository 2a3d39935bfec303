import { createTransport } from 'nodemailer';

/** Mail is plain text only, so that a vendor's or operator's words are never read as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmtpConfig {
  smtpUrl: string;
  mailFrom: string;
}

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: SmtpConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}

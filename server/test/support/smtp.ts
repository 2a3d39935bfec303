import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import type { TestServer } from './test-server.ts';

export interface Inbox {
  smtpUrl: string;
  /** Resolves to the oldest mail that has not been read. */
  readMail(): Promise<ParsedMail>;
}

/** Runs a real SMTP listener until the current test ends. */
export async function startSmtpListener(options: SMTPServerOptions = {}): Promise<Inbox> {
  const unreadMails: ParsedMail[] = [];
  const arrivals = new EventEmitter();
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      unreadMails.push(await simpleParser(stream));
      arrivals.emit('mail');
      callback();
    },
    ...options,
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => listener.close(resolve)));

  const smtpUrl = `smtp://127.0.0.1:${(listener.server.address() as AddressInfo).port}`;
  return {
    smtpUrl,
    async readMail() {
      if (unreadMails.length === 0) await once(arrivals, 'mail');
      return unreadMails.shift();
    },
  };
}

/** Makes `server` send its mail to a real SMTP listener until the current test ends. */
export async function startInbox(server: TestServer, options?: SMTPServerOptions): Promise<Inbox> {
  const inbox = await startSmtpListener(options);
  server.mailer = createSmtpMailer({
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Soma <hello@example.com>',
  });
  return inbox;
}

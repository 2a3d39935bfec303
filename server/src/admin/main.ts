import { readSmtpConfig } from '../config.ts';
import { createSmtpMailer } from '../mail/mailer.ts';
import { runAdminProgram } from './run.ts';

await runAdminProgram(process.env, () => createSmtpMailer(readSmtpConfig(process.env)));

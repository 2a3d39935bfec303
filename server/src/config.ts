import { z } from 'zod';
import type { SmtpConfig } from './mail/mailer.ts';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgres://user:password@host:5432/database',
  }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  MEDIA_DIRECTORY: z.string({ error: 'Expected the directory for photos' }).min(1),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

const smtpEnvironmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z
    .string({ error: 'Expected a sender such as Soma <hello@example.com>' })
    .includes('@'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  host: string;
  mediaDirectory: string;
  trustedProxyCount: number;
  logLevel: string;
}

function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** For commands that need the database and none of the HTTP server's settings. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readSmtpConfig(environment: NodeJS.ProcessEnv): SmtpConfig {
  const variables = parseEnvironment(smtpEnvironmentSchema, environment);
  return { smtpUrl: variables.SMTP_URL, mailFrom: variables.MAIL_FROM };
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}

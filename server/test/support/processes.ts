import { onTestFinished } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../bench/harness/processes.ts';
import { startSmtpListener } from './smtp.ts';
import type { TestServer } from './test-server.ts';

const PRODUCTION_ENTRY_URL = new URL('../../src/main.ts', import.meta.url);

export const WAIT_OPTIONS = { timeout: 20_000 };

export interface TestProcess extends ServerProcess {
  logLines: string[];
}

/**
 * Runs the production entry on the database and media of `server`, until the current test ends.
 * It uses the system's clock, so set the test's clock to the present before creating sessions.
 */
export async function startProcess(server: TestServer, variables = {}): Promise<TestProcess> {
  const logLines: string[] = [];
  const settings = {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    SMTP_URL: (await startSmtpListener()).smtpUrl,
    MAIL_FROM: 'hello@example.com',
    ...variables,
  };
  const child = await startServerProcess(PRODUCTION_ENTRY_URL, settings, (line) =>
    logLines.push(line),
  );
  onTestFinished(async () => void (await child.stop('SIGKILL')));
  return { ...child, logLines };
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createProgram } from '../../src/admin/program.ts';
import type { TestServer } from './test-server.ts';

/** Runs an operator command in this process, and returns its output or throws its error. */
export async function runAdminCommand(server: TestServer, ...args: string[]): Promise<string> {
  let output = '';
  const program = createProgram({
    getContext: () => server,
    getMailer: () => server.mailer,
    workingDirectory: tmpdir(),
    writeOutput: (text) => (output += text),
    writeWarning: (text) => (output += text),
  });
  await program.parseAsync(args, { from: 'user' });
  return output;
}

/** Returns the path of a file that is removed when the current test ends. */
export async function writeTemporaryFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'soma-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'input');
  await writeFile(filePath, content);
  return filePath;
}

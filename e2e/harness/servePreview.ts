// Exports the browser preview unless its sources are unchanged, and serves it.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveDirectory from 'serve-handler';

import { BUNDLED_API_URL, PREVIEW_PORT } from './settings.ts';

const OUTPUT_DIRECTORY = 'dev/preview/dist';
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'fingerprint.txt');

const SOURCE_DIRECTORIES = [
  'app',
  'assets',
  'src',
  'server/src/domain',
  'dev/phone',
  'dev/preview',
  'dev/stand-ins',
];
const CONFIG_FILES = ['app.config.js', 'babel.config.js', 'package-lock.json'];
const UNBUNDLED_PATH_PATTERN = /\.test\.tsx?$|\.expo|^dev.preview.dist/;

function calculateFingerprint(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((relativePath) => path.join(directory, relativePath))
      .filter((filePath) => !UNBUNDLED_PATH_PATTERN.test(filePath) && statSync(filePath).isFile()),
  );
  const hash = createHash('sha256');
  for (const filePath of [...CONFIG_FILES, ...sourcePaths.sort()]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: BUNDLED_API_URL },
    stdio: 'inherit',
  });
}

const fingerprint = calculateFingerprint();
if (!existsSync(FINGERPRINT_PATH) || readFileSync(FINGERPRINT_PATH, 'utf8') !== fingerprint) {
  exportPreview();
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}

createServer((request, response) =>
  serveDirectory(request, response, {
    public: OUTPUT_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  }),
).listen(PREVIEW_PORT, '127.0.0.1');

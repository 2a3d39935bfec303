// Exports the production bundles, and fails if one contains development code or is too large.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_MEGABYTES = 10;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench)\/|^\/server\/(?!src\/domain\/)|^\/(app|src)\/.*\.test\.tsx?$/;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function exportBundles(): void {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const expoArguments = [
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
  ];
  // Metro caches inlined variables under TMPDIR. A real export must not reuse the example address.
  const cacheDirectory = path.join(tmpdir(), 'soma-check-bundles');
  mkdirSync(cacheDirectory, { recursive: true });
  execFileSync('npx', ['expo', ...expoArguments], {
    env: { ...RELEASE_ENVIRONMENT, TMPDIR: cacheDirectory },
    stdio: 'inherit',
  });
}

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  // The pattern would match nothing if source maps changed their path format.
  assert.ok(sources.includes('/index.ts'), `${bundlePath}.map does not list /index.ts.`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} contains development code.`,
  );
}

function measureMegabytes({ bundle, assets }: PlatformMetadata): number {
  const byteCount = [bundle, ...new Set(assets.map((asset) => asset.path))]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size);
  return byteCount / 1_000_000;
}

exportBundles();
const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformMetadata>;
}>('metadata.json');
for (const platform of PLATFORMS) {
  assertNoDevelopmentSources(fileMetadata[platform].bundle);
  const megabytes = measureMegabytes(fileMetadata[platform]);
  console.log(`${platform}: no development code; ${megabytes.toFixed(2)} MB with assets.`);
  assert.ok(megabytes < MAX_MEGABYTES, `The ${platform} export must be under ${MAX_MEGABYTES} MB.`);
}

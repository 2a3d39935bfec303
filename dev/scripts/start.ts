// Starts the API, the rider simulator, Metro for a development client, and the browser preview.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { SAMPLE_CONTACTS } from './sampleContacts';

const API_PORT = process.env.API_PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const API_URL = `http://localhost:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

const EXPO_ENVIRONMENT = {
  ...SAMPLE_CONTACTS,
  ...process.env,
  APP_VARIANT: 'development',
  // Offline mode skips Expo's account and version lookups, which need the internet.
  EXPO_OFFLINE: '1',
};

const COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: 'api',
    command: 'tsx dev/server/main.ts --sample-history',
    env: {
      PORT: API_PORT,
      // Every interface, so that a phone on the same network can connect.
      HOST: process.env.HOST ?? '0.0.0.0',
      // A line per request would scroll the addresses and printed mail out of view.
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  },
  { name: 'riders', command: 'tsx dev/server/simulate-riders.ts', env: { API_URL } },
  {
    name: 'phone',
    command: `expo start dev/phone --dev-client --scheme soma --port ${METRO_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT },
  },
  {
    name: 'preview',
    command: `expo start dev/preview --web --localhost --port ${PREVIEW_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL, BROWSER: 'none' },
  },
];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

async function waitUntilResponding(url: string): Promise<void> {
  const isResponding = (): Promise<boolean> =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isResponding())) {
    // An unreferenced timer lets the process exit when a command has failed.
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await waitUntilResponding(`${API_URL}/health`);
  await waitUntilResponding(`http://localhost:${METRO_PORT}/status`);
  await waitUntilResponding(`${PREVIEW_URL}/status`);
  console.log(`
Soma is running. Ctrl-C stops everything.

  Browser preview      ${PREVIEW_URL}
  Development client   http://${findLanAddress()}:${METRO_PORT}
  API                  ${API_URL}
`);
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

concurrently(COMMANDS, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
void printAddressesWhenReady();

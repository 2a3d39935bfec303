import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../../bench/harness/processes.ts';
import { dropDatabase } from '../../src/db/databases.ts';
import { createPool } from '../../src/db/pool.ts';
import { createLogger } from '../../src/logger.ts';
import { LEGON_POINT, ZONES } from '../support/cities.ts';
import { createTemporaryDatabase, readAllRows } from '../support/database.ts';
import {
  buildVendorInput,
  createClient,
  createSubmittedBatch,
  getBatch,
  listStops,
  PASSWORD,
} from '../support/factories.ts';
import { assignHero, deliverStop, setAvailability, startStop } from '../support/heroes.ts';
import { startSmtpListener } from '../support/smtp.ts';

// Follows docs/operations.md in a copy of server/ that is outside the repository.

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const IGNORED_NAMES = ['node_modules', 'dist'];
const INSTALL_OPTIONS = ['--prefer-offline', '--no-audit', '--no-fund'];

let directory: string;

async function runNpm(args: string[], variables = {}): Promise<string> {
  const env = { ...process.env, ...variables };
  return (await promisify(execFile)('npm', args, { cwd: directory, env })).stdout;
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'soma-deployment-'));
  const isCopied = (path) => !IGNORED_NAMES.includes(basename(path));
  await cp(SERVER_DIRECTORY, directory, { recursive: true, filter: isCopied });
  await runNpm(['ci', '--include=dev', ...INSTALL_OPTIONS]);
  await runNpm(['run', 'build']);
  await runNpm(['prune', '--omit=dev', ...INSTALL_OPTIONS]);
});

afterAll(() => rm(directory, { recursive: true }));

/** Migrates and starts two instances at once, on an empty database. */
async function deployServer() {
  const inbox = await startSmtpListener();
  const variables = {
    NODE_ENV: 'production',
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: join(directory, 'media'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Soma <hello@example.com>',
  };
  onTestFinished(() => dropDatabase(variables.DATABASE_URL));

  async function startInstance() {
    await runNpm(['run', 'migrate'], variables);
    const entryUrl = pathToFileURL(join(directory, 'dist/main.js'));
    const instance = await startServerProcess(entryUrl, variables);
    onTestFinished(async () => void (await instance.stop()));
    return instance;
  }

  return {
    inbox,
    databaseUrl: variables.DATABASE_URL,
    instances: await Promise.all([startInstance(), startInstance()]),
    async runAdmin(commandLine: string) {
      const args = ['run', '--silent', 'admin', '--', ...commandLine.split(' '), '--json'];
      return JSON.parse(await runNpm(args, variables));
    },
  };
}

async function writeImportFiles(): Promise<void> {
  const features = [ZONES.osu, ZONES.legon].map(({ cityName, name, polygon }) => ({
    type: 'Feature',
    properties: { city: cityName, name },
    geometry: {
      type: 'Polygon',
      coordinates: [[...polygon, polygon[0]].map(({ lat, lng }) => [lng, lat])],
    },
  }));
  const placesCsv = `name,category,lat,lng\nMall,shop,${LEGON_POINT.lat},${LEGON_POINT.lng}\n`;
  const zonesJson = JSON.stringify({ type: 'FeatureCollection', features });
  await writeFile(join(directory, 'zones.geojson'), zonesJson);
  await writeFile(join(directory, 'places.csv'), placesCsv);
}

describe('a deployed copy of the server', () => {
  it('has no development dependencies', () => {
    expect(existsSync(join(directory, 'node_modules/vitest'))).toBe(false);
  });

  it('starts without any data', async () => {
    const pool = createPool((await deployServer()).databaseUrl, createLogger('silent'));
    onTestFinished(() => pool.end());

    expect(Object.values(await readAllRows(pool)).flat()).toEqual([]);
  });

  it('carries a delivery across two instances after the operator commands', async () => {
    const { instances, inbox, runAdmin } = await deployServer();
    await writeImportFiles();
    await runAdmin('import-zones zones.geojson');
    await runAdmin('import-places places.csv');
    const { cityId } = await runAdmin('set-tariff Accra --base-fee 10 --per-km-fee 3 --min-fee 15');
    const { id, token } = await runAdmin(
      'create-hero --name Kofi --code H-102 --phone 0240000102 --city Accra --zones Legon',
    );
    const hero = { id, client: createClient(instances[1], token) };
    const { body: session } = await supertest(instances[0].url)
      .post('/auth/signup')
      .send({ email: 'ama@example.com', password: PASSWORD });
    const vendor = { client: createClient(instances[0], session.token) };
    await vendor.client.put('/vendor').send(buildVendorInput(cityId)).expect(200);
    await runAdmin('set-approval ama@example.com approved');

    const batch = await createSubmittedBatch(vendor);
    const [stop] = await listStops(vendor, batch.id);
    await setAvailability(hero, 'available').expect(200);
    await assignHero(vendor, batch, hero).expect(200);
    await startStop(hero, stop).expect(200);
    await deliverStop(hero, stop).expect(200);

    expect(await getBatch(vendor, batch.id)).toMatchObject({
      status: 'completed',
      totalCost: 29.5,
    });
    expect((await vendor.client.get(`/stops/${stop.id}/proof`)).type).toBe('image/jpeg');
    expect((await inbox.readMail()).subject).toContain('approved');
  });
});

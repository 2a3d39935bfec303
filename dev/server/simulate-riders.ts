// Stands in for the rider app: the sample heroes work through their batches on the real API.
import { setTimeout as delay } from 'node:timers/promises';
import { RiderClient } from './rider-client.ts';
import { getSampleHeroToken, SAMPLE_HEROES, type SampleHero } from './sample-heroes.ts';
import { SimulatedRider } from './simulated-rider.ts';

const STEP_INTERVAL_MS = 5000;

function isConnectionRefused(error: unknown): boolean {
  const { cause } = Object(error) as { cause?: NodeJS.ErrnoException };
  return cause?.code === 'ECONNREFUSED';
}

async function simulateRider(apiUrl: string, hero: SampleHero): Promise<never> {
  const client = new RiderClient(apiUrl, getSampleHeroToken(hero.heroCode));
  const rider = new SimulatedRider(hero, client);
  let previousErrorText = '';

  while (true) {
    await delay(STEP_INTERVAL_MS);
    try {
      const description = await rider.runStep();
      if (description) console.log(`${hero.heroCode} ${description}`);
      previousErrorText = '';
    } catch (error) {
      // The API is still starting.
      if (isConnectionRefused(error)) continue;
      // Usually the vendor has just cancelled or reassigned, which the next step will read.
      if (String(error) !== previousErrorText) console.warn(`${hero.heroCode}: ${String(error)}`);
      previousErrorText = String(error);
    }
  }
}

const apiUrl = process.env.API_URL;
if (!apiUrl) throw new Error('API_URL is not set. Expected a URL such as http://localhost:4000');

const onlineHeroes = SAMPLE_HEROES.filter(({ availability }) => availability !== 'offline');
await Promise.all(onlineHeroes.map((hero) => simulateRider(apiUrl, hero)));

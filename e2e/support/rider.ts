import { randomInt } from 'node:crypto';

import type { Batch, Hero } from '@/store/api';

import { RiderClient } from '../../dev/server/rider-client.ts';
import { getSampleHeroToken } from '../../dev/server/sample-heroes.ts';
import type { ServiceContext } from '../../server/src/dependencies.ts';
import { selectHeroByCode } from '../../server/src/modules/heroes/operator-queries.ts';
import { createHero, type HeroInput } from '../../server/src/modules/heroes/operator-service.ts';
import { API_URL } from '../harness/settings.ts';
import type { VendorApi } from '../harness/VendorApi.ts';

interface RiderOptions extends Partial<HeroInput> {
  availability?: Hero['availability'];
}

/** Only 6 to 9, so that a search for a sample hero's code never finds a hero of another test. */
function generateDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(6, 10)).join('');
}

/** A hero, and their rider app's calls to the real API. */
export class Rider extends RiderClient {
  private constructor(
    readonly hero: Hero,
    token: string,
  ) {
    super(API_URL, token);
  }

  /** Creates an available hero in Accra. Parallel tests' vendors see this hero too. */
  static async create(operator: ServiceContext, options: RiderOptions = {}): Promise<Rider> {
    const { availability = 'available', ...overrides } = options;
    const { token } = await createHero(operator, {
      fullName: 'Yaw Amponsah',
      heroCode: `H-${generateDigits(10)}`,
      phone: `+23324${generateDigits(7)}`,
      cityName: 'Accra',
      zoneNames: [],
      ...overrides,
    });
    return new Rider(await new RiderClient(API_URL, token).setAvailability(availability), token);
  }

  /** A sample hero is shared by all tests, so a test that changes one must restore it. */
  static async findSample(operator: ServiceContext, heroCode: string): Promise<Rider> {
    const hero = await selectHeroByCode(operator.pool, heroCode);
    if (!hero) throw new Error(`No sample hero has the code ${heroCode}.`);
    return new Rider(hero, getSampleHeroToken(heroCode));
  }

  /** Makes `vendor` assign `batch` to this hero. */
  assignBatch(vendor: VendorApi, { id, version }: Batch): Promise<Batch> {
    return vendor.request('POST', `/batches/${id}/assign`, { version, heroId: this.hero.id });
  }
}

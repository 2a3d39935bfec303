import { subtractAmounts } from '../../server/src/domain/money.ts';
import {
  FAILURE_REASONS,
  HERO_AVAILABILITIES,
  type FailureReason,
  type HeroAvailability,
} from '../../server/src/domain/statuses.ts';
import type { RiderBatchList } from '../../server/src/modules/rider/schemas.ts';
import type { RiderClient } from './rider-client.ts';
import type { SampleHero } from './sample-heroes.ts';

type RiderBatch = RiderBatchList['items'][number];
type RiderStop = RiderBatch['stops'][number];

// Counted from the assignment. They leave time to try Reassign and Cancel.
const ACCEPT_DELAY_MS = 8000;
const START_DELAY_MS = 25_000;

const FAILURE_PROBABILITY = 0.15;
const SHORT_PAYMENT_PROBABILITY = 0.15;
const AVAILABILITY_CHANGE_PROBABILITY = 0.15;
const SHORTFALL_AMOUNT = 20;

const FAILURE_NOTES: Record<FailureReason, string> = {
  recipient_absent: 'Waited ten minutes at the gate. Nobody was home.',
  wrong_address: 'The pin is on an empty plot. The neighbours don’t know the name.',
  refused: 'The customer said they had cancelled the order.',
  unreachable: 'Called three times. The phone is switched off.',
  other: 'The road is flooded and there is no other way in.',
};

function chooseRandomItem<Item>(items: readonly [Item, ...Item[]]): Item {
  return items[Math.floor(Math.random() * items.length)] ?? items[0];
}

function hasDelayElapsed(batch: RiderBatch, delayMs: number): boolean {
  return Date.now() - Date.parse(batch.assignedAt ?? '') >= delayMs;
}

/** One sample hero. Progress is read from the server at each step, so a restart loses nothing. */
export class SimulatedRider {
  private readonly hero: SampleHero;
  private readonly client: RiderClient;
  private idleAvailability: HeroAvailability;
  private reportedAvailability: HeroAvailability | null = null;

  constructor(hero: SampleHero, client: RiderClient) {
    this.hero = hero;
    this.client = client;
    this.idleAvailability = hero.availability;
  }

  /** Makes at most one change to a batch, and returns its description. */
  async runStep(): Promise<string | null> {
    const { items: batches } = await this.client.listBatches();
    await this.reportAvailability(batches.length > 0 ? 'busy' : this.chooseIdleAvailability());

    const newBatch = batches.find(
      (batch) => !batch.acceptedAt && hasDelayElapsed(batch, ACCEPT_DELAY_MS),
    );
    if (newBatch) {
      await this.client.acceptBatch(newBatch.id);
      return `accepted ${newBatch.reference}`;
    }

    // The newest batch comes first, since it is the one that the developer is looking at.
    const batch = batches.findLast((item) => hasDelayElapsed(item, START_DELAY_MS));
    const stop = batch?.stops.find(({ status }) => status === 'pending' || status === 'in_transit');
    if (!batch || !stop) return null;
    return `${await this.advanceStop(stop)} stop ${stop.sequence} of ${batch.reference}`;
  }

  private chooseIdleAvailability(): HeroAvailability {
    if (this.hero.hasVariableAvailability && Math.random() < AVAILABILITY_CHANGE_PROBABILITY) {
      this.idleAvailability = chooseRandomItem(['available', ...HERO_AVAILABILITIES]);
    }
    return this.idleAvailability;
  }

  private async reportAvailability(availability: HeroAvailability): Promise<void> {
    if (availability === this.reportedAvailability) return;
    await this.client.setAvailability(availability);
    this.reportedAvailability = availability;
  }

  private async advanceStop({ id, status, codAmount }: RiderStop): Promise<string> {
    if (status === 'pending') {
      await this.client.startStop(id);
      return 'started';
    }
    if (Math.random() < FAILURE_PROBABILITY) {
      const reason = chooseRandomItem(FAILURE_REASONS);
      await this.client.failStop(id, reason, FAILURE_NOTES[reason]);
      return 'failed';
    }
    const isShort = codAmount > SHORTFALL_AMOUNT && Math.random() < SHORT_PAYMENT_PROBABILITY;
    await this.client.deliverStop(id, subtractAmounts(codAmount, isShort ? SHORTFALL_AMOUNT : 0));
    return 'delivered';
  }
}

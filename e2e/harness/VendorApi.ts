import { randomUUID } from 'node:crypto';

import type { Batch, City, Session, StopInput, Vendor, VendorInput } from '@/store/api';

import { buildStopInputs, PICKUP } from './sampleStops.ts';
import { API_URL } from './settings.ts';

export interface BatchOptions {
  /** A number of sample stops, or each stop's differences from a sample one. */
  stops?: number | Partial<StopInput>[];
  note?: string;
}

export function createEmail(): string {
  return `vendor-${randomUUID().slice(0, 8)}@example.com`;
}

/** Sends a JSON request to the real API, and throws on an error status. */
async function requestApi<T>(
  method: string,
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
): Promise<T> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? undefined : await response.json()) as T;
}

/** One account's access to the API, for arranging and checking data outside the app. */
export class VendorApi {
  private constructor(
    readonly email: string,
    readonly password: string,
    readonly session: Session,
  ) {}

  static async signUp(): Promise<VendorApi> {
    const body = { email: createEmail(), password: randomUUID() };
    const session = await requestApi<Session>('POST', '/auth/signup', { body });
    return new VendorApi(body.email, body.password, session);
  }

  request<T>(method: string, path: string, body?: unknown): Promise<T> {
    return requestApi<T>(method, path, { token: this.session.token, body });
  }

  async getCity(name: string): Promise<City> {
    const { items } = await this.request<{ items: City[] }>('GET', '/cities');
    const city = items.find((item) => item.name === name);
    if (!city) throw new Error(`GET /cities does not list "${name}".`);
    return city;
  }

  async saveProfile(overrides: Partial<VendorInput> = {}): Promise<Vendor> {
    const input: VendorInput = {
      businessName: "Akosua's Kitchen",
      vendorType: 'restaurant',
      contactName: 'Akosua Mensah',
      contactPhone: '0240000100',
      cityId: (await this.getCity('Accra')).id,
      ...PICKUP,
      ...overrides,
    };
    return this.request('PUT', '/vendor', input);
  }

  async createDraft({ stops = 3, note }: BatchOptions = {}): Promise<Batch> {
    const { pickupLat, pickupLng, pickupAddressText } = await this.request<Vendor>(
      'GET',
      '/vendor',
    );
    return this.request('POST', '/batches', {
      id: randomUUID(),
      pickupLat,
      pickupLng,
      pickupAddressText,
      note,
      stops: buildStopInputs(typeof stops === 'number' ? Array(stops).fill({}) : stops),
    });
  }

  async createSubmittedBatch(options?: BatchOptions): Promise<Batch> {
    const { id, version, totalCost } = await this.createDraft(options);
    return this.request('POST', `/batches/${id}/submit`, { version, expectedTotalCost: totalCost });
  }
}

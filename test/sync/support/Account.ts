import { randomUUID } from 'node:crypto';

import type { ApprovalStatus } from '@domain/statuses';

import type { Credentials } from '@/services/types';
import type { Batch, BatchPage, CityList, StopList } from '@/store/api';

import { OSU_PICKUP } from '../../draftFixtures';

const PASSWORD = 'sync-test-password';
const PICKUPS_BY_CITY = { Accra: OSU_PICKUP, Kumasi: { lat: 6.692, lng: -1.623 } };

export async function callApi<Result>(
  requestLine: string,
  token?: string,
  body?: object,
): Promise<Result> {
  const [method, path] = requestLine.split(' ');
  const response = await fetch(`${process.env.SYNC_TEST_API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${requestLine} returned ${response.status}: ${responseText}`);
  return JSON.parse(responseText || 'null') as Result;
}

/** An approved vendor in Accra, and a view of their data that bypasses the app. */
export class Account {
  private constructor(
    private readonly email: string,
    private readonly token: string,
  ) {}

  static async create(): Promise<Account> {
    const email = `${randomUUID()}@example.com`;
    const { token } = await callApi<Credentials>('POST /auth/signup', undefined, {
      email,
      password: PASSWORD,
    });
    const account = new Account(email, token);
    await account.setCity('Accra');
    return account;
  }

  /** Saves the profile in `cityName`, and has the operator approve it. */
  async setCity(cityName: keyof typeof PICKUPS_BY_CITY): Promise<void> {
    const { items: cities } = await callApi<CityList>('GET /cities', this.token);
    await callApi('PUT /vendor', this.token, {
      businessName: 'Test Kitchen',
      vendorType: 'restaurant',
      contactName: 'Akosua Ofori',
      contactPhone: '0240000200',
      cityId: cities.find(({ name }) => name === cityName)?.id,
      pickupLat: PICKUPS_BY_CITY[cityName].lat,
      pickupLng: PICKUPS_BY_CITY[cityName].lng,
    });
    await this.setApproval('approved');
  }

  createSession(): Promise<Credentials> {
    return callApi('POST /auth/login', undefined, { email: this.email, password: PASSWORD });
  }

  async setApproval(approvalStatus: ApprovalStatus): Promise<void> {
    const body = JSON.stringify({ email: this.email, approvalStatus });
    await fetch(String(process.env.SYNC_TEST_OPERATOR_URL), { method: 'POST', body });
  }

  async cancelBatch({ id, version }: Batch): Promise<void> {
    await callApi(`POST /batches/${id}/cancel`, this.token, { version });
  }

  /** Oldest first. */
  async listBatches(): Promise<(Batch & { stops: StopList['items'] })[]> {
    const { items } = await callApi<BatchPage>('GET /batches?limit=100', this.token);
    return Promise.all(
      items.reverse().map(async (batch) => {
        const stopList = await callApi<StopList>(`GET /batches/${batch.id}/stops`, this.token);
        return { ...batch, stops: stopList.items };
      }),
    );
  }

  /** The recipients' names of each batch, oldest batch first. */
  async listRecipientNames(): Promise<string[][]> {
    const batches = await this.listBatches();
    return batches.map(({ stops }) => stops.map(({ recipientName }) => recipientName));
  }
}

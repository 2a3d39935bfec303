import axios, { AxiosError, CanceledError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { Batch, Stop, Vendor } from '@/store/api';

import { buildStopDetail, CITY, TARIFF, ZONES } from './fixtures';
import { getIsConnected } from './mocks/netInfo';
import { buildDashboard } from './reportFixtures';
import { flushRequests } from './timers';

const defaultResponses = new MockAdapter(axios, { onNoMatch: 'throwException' });

/** A test's own responses. They take precedence over the defaults, whenever they were declared. */
export const apiMock = new MockAdapter(axios, { onNoMatch: 'passthrough' });

axios.interceptors.request.use((config) => {
  if (!getIsConnected()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return config;
});

/** Usage: `apiMock.onGet('/batches').reply(respondWithProblem(500, 'internal_error'))`. */
export function respondWithProblem(
  status: number,
  code: string,
  fields: object = {},
): () => [number, object] {
  return () => [status, { status, code, ...fields }];
}

/** Leaves a request pending until the app aborts it. Usage: `.reply(withholdResponse)`. */
export function withholdResponse({ signal }: AxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

/** Returns the JSON bodies of the matching requests, oldest first. */
export function getRequestBodies(method: 'post' | 'put', url: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

/** Returns the GET requests for `url`, oldest first. */
export function listGetRequests(url: string): AxiosRequestConfig[] {
  return apiMock.history.get.filter((request) => request.url === url);
}

export function countGetRequests(url: string): number {
  return listGetRequests(url).length;
}

/** Holds the responses to `GET url`, and returns a function that releases them with `body`. */
export function holdResponse(url: string, body: object): () => Promise<void> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  apiMock.onGet(url).reply(() => released.then(() => [200, body]));
  return async () => {
    release();
    await flushRequests();
  };
}

/** Answers the requests for one batch, its stop list and each of its stops. */
export function mockBatch(batch: Batch, stops: Stop[]): void {
  apiMock.onGet(`/batches/${batch.id}`).reply(200, batch);
  apiMock
    .onGet(`/batches/${batch.id}/stops`)
    .reply(200, { items: stops, batchVersion: batch.version });
  for (const stop of stops) {
    apiMock.onGet(`/stops/${stop.id}`).reply(200, buildStopDetail(stop, batch));
  }
}

/** The responses for a vendor in Accra without history. Null is an account without a profile. */
export function mockDefaultResponses(vendor: Vendor | null): void {
  defaultResponses
    .onGet('/vendor')
    .reply(vendor ? () => [200, vendor] : respondWithProblem(404, 'profile_missing'));
  defaultResponses.onGet('/health').reply(200, { status: 'ok' });
  defaultResponses.onGet('/cities').reply(200, { items: [CITY] });
  defaultResponses.onGet('/zones').reply(200, { items: ZONES });
  defaultResponses.onGet('/tariff').reply(200, TARIFF);
  defaultResponses.onGet('/places').reply(200, { items: [], attribution: null });
  defaultResponses.onGet('/recipients').reply(200, { items: [] });
  defaultResponses.onGet('/batches').reply(200, { items: [], nextCursor: null });
  defaultResponses.onGet('/dashboard').reply(() => [200, buildDashboard()]);
  defaultResponses.onGet('/heroes').reply(200, { items: [] });
  defaultResponses.onPost('/auth/logout').reply(204);
}

export function resetApiMock(): void {
  apiMock.reset();
  defaultResponses.reset();
}

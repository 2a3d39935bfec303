import { describe, expect, it } from 'vitest';
import { routes } from '../../src/routes.ts';
import { buildBatchInput, createSubmittedBatch, createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function getResponseSchema(operationId) {
  const { contract } = routes.find((route) => route.contract.operationId === operationId);
  return contract.response.content['application/json'].schema;
}

describe('responses', () => {
  it.each([
    ['getVendor', '/vendor'],
    ['listCities', '/cities'],
    ['listZones', '/zones?cityId=CITY_ID'],
    ['getTariff', '/tariff?cityId=CITY_ID'],
    ['listPlaces', '/places?cityId=CITY_ID'],
    ['listBatches', '/batches'],
    ['getBatch', '/batches/BATCH_ID'],
    ['listStops', '/batches/BATCH_ID/stops'],
    ['getStop', '/stops/STOP_ID'],
    ['listRecipients', '/recipients'],
    ['getHealth', '/health'],
  ])('%s has exactly the fields of its schema', async (operationId, pathTemplate) => {
    const vendor = await createVendor(server);
    const input = buildBatchInput();
    await createSubmittedBatch(vendor, input);
    const path = pathTemplate
      .replace('CITY_ID', vendor.cityId)
      .replace('BATCH_ID', input.id)
      .replace('STOP_ID', input.stops[0].id);

    const { body } = await vendor.client.get(path).expect(200);

    expect(getResponseSchema(operationId).parse(body)).toEqual(body);
  });
});

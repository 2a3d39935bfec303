import { describe, expect, it } from 'vitest';
import { buildBatchInput, createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('errors', () => {
  it('are problem details', async () => {
    const response = await server.client.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it.each(['{"email":', '"text"', '[]', ''])('give the body %j a 400', async (bodyText) => {
    const { body } = await server.client.post('/auth/login').type('json').send(bodyText);

    expect(body).toMatchObject({ status: 400, code: 'validation_failed' });
  });

  it.each(['1', '%00', '%E0%A4%A'])('give the id %s a 400', async (id) => {
    const vendor = await createVendor(server);

    const response = await vendor.client.get(`/batches/${id}`);

    expect(response.status).toBe(400);
  });

  it('give a batch over 10 MB a 413', async () => {
    const vendor = await createVendor(server);
    const input = buildBatchInput({ note: 'x'.repeat(10 * 1024 * 1024) });

    const { body } = await vendor.client.post('/batches').send(input);

    expect(body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('give a request without a token a 401 before its body is parsed', async () => {
    const response = await server.client.post('/batches').type('json').send('{');

    expect(response.status).toBe(401);
  });
});

describe('caching', () => {
  it("is forbidden for a vendor's own data", async () => {
    const vendor = await createVendor(server);

    const response = await vendor.client.get('/recipients');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

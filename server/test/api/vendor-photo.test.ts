import { beforeEach, describe, expect, it } from 'vitest';
import { createAccount, createVendor } from '../support/factories.ts';
import { PHOTO } from '../support/heroes.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

const putPhoto = (account, photo = PHOTO) =>
  account.client.put('/vendor/photo').attach('photo', photo, 'shop.jpg');

describe('/vendor/photo', () => {
  it('serves the uploaded photo', async () => {
    await putPhoto(vendor).expect(200);

    expect((await vendor.client.get('/vendor/photo')).type).toBe('image/jpeg');
  });

  it("does not serve another vendor's photo", async () => {
    await putPhoto(await createVendor(server)).expect(200);

    expect((await vendor.client.get('/vendor/photo')).status).toBe(404);
  });

  it('keeps the approval', async () => {
    expect((await putPhoto(vendor)).body.approvalStatus).toBe('approved');
  });

  it.each([
    ['replaced', () => putPhoto(vendor)],
    ['deleted', () => vendor.client.delete('/vendor/photo')],
  ])('removes the file of a %s photo', async (_name, sendRequest) => {
    const { photoKey } = (await putPhoto(vendor)).body;

    await sendRequest().expect(200);

    expect(await server.mediaStore.read(photoKey)).toBeNull();
  });

  it('keeps the old photo when the upload is not an image', async () => {
    const { photoKey } = (await putPhoto(vendor)).body;

    await putPhoto(vendor, Buffer.from('not an image')).expect(400);

    expect((await vendor.client.get('/vendor')).body.photoKey).toBe(photoKey);
  });

  it('returns profile_missing before Profile Setup', async () => {
    expect((await putPhoto(await createAccount(server))).body.code).toBe('profile_missing');
  });
});

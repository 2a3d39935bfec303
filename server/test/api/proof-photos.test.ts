import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createVendor, listStops } from '../support/factories.ts';
import {
  createAssignment,
  createImage,
  deliverStop,
  failStop,
  PHOTO,
  startStop,
} from '../support/heroes.ts';
import { useTestServer } from '../support/test-server.ts';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;

const server = useTestServer();

async function createStopInTransit() {
  const { vendor, hero, stops } = await createAssignment(server);
  await startStop(hero, stops[0]).expect(200);
  return { vendor, hero, stop: stops[0] };
}

function getProof(account, stop) {
  return account.client.get(`/stops/${stop.id}/proof`);
}

/** Delivers a stop with `photo`, and returns the metadata of the image that its vendor gets. */
async function uploadAndInspect(photo) {
  const { vendor, hero, stop } = await createStopInTransit();
  await deliverStop(hero, stop, { photo }).expect(200);
  const response = await getProof(vendor, stop).expect(200).expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

async function listStoredPhotos() {
  const paths = await readdir(server.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg'));
}

/** A decoder ignores the bytes after the end of a JPEG. */
function padPhoto(byteCount) {
  return Buffer.concat([PHOTO], byteCount);
}

describe('processing', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('stores a %s upload as JPEG', async (format) => {
    const metadata = await uploadAndInspect(await createImage().toFormat(format).toBuffer());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  });

  it('reduces the longer edge to 1600 pixels', async () => {
    const metadata = await uploadAndInspect(await createImage(4000, 3000).jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: 1600, height: 1200 });
  });

  it('applies the EXIF orientation', async () => {
    const photo = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await uploadAndInspect(photo)).toMatchObject({ width: 48, height: 64 });
  });

  it('removes the EXIF data', async () => {
    const exif = { IFD0: { Make: 'Tecno' }, IFD3: { GPSLatitude: '5/1 33/1 0/1' } };
    const photo = await createImage().withExif(exif).jpeg().toBuffer();

    expect((await uploadAndInspect(photo)).exif).toBeUndefined();
  });
});

describe('limits', () => {
  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', PHOTO.subarray(0, -20)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('refuses %s and leaves the stop in transit', async (_, photo) => {
    const { vendor, hero, stop } = await createStopInTransit();

    const response = await deliverStop(hero, stop, { photo }).expect(400);

    expect(response.body.errors).toEqual([{ path: 'photo', code: 'invalid_image' }]);
    expect((await listStops(vendor, stop.batchId))[0].status).toBe('in_transit');
  });

  it('requires a photo', async () => {
    const { hero, stop } = await createStopInTransit();

    const response = await hero.client
      .post(`/rider/stops/${stop.id}/deliver`)
      .field('codCollected', 100);

    expect(response.body.errors).toEqual([{ path: 'photo', code: 'required' }]);
  });

  it('answers 400 to an incomplete multipart body', async () => {
    const { hero, stop } = await createStopInTransit();

    const response = await hero.client
      .post(`/rider/stops/${stop.id}/deliver`)
      .type('multipart/form-data; boundary=end')
      .send('--end\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');

    expect(response.body.errors).toEqual([{ path: '', code: 'malformed' }]);
  });

  it.each([
    [MAX_BYTE_COUNT, 200],
    [MAX_BYTE_COUNT + 1, 413],
  ])('answers a photo of %d bytes with %d', async (byteCount, expectedStatus) => {
    const { hero, stop } = await createStopInTransit();

    const response = await deliverStop(hero, stop, { photo: padPhoto(byteCount) });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses more than 50 megapixels', async () => {
    const { hero, stop } = await createStopInTransit();
    const photo = await createImage(10_000, 5001).jpeg({ optimizeCoding: false }).toBuffer();

    const response = await deliverStop(hero, stop, { photo });

    expect(response.body.errors).toEqual([{ path: 'photo', code: 'too_many_pixels' }]);
  });
});

describe('storage', () => {
  it('leaves the stop in transit when the photo cannot be stored', async () => {
    const { vendor, hero, stop } = await createStopInTransit();
    vi.spyOn(server.mediaStore, 'save').mockRejectedValueOnce(new Error('No space left'));

    await deliverStop(hero, stop).expect(500);

    expect((await listStops(vendor, stop.batchId))[0].status).toBe('in_transit');
  });

  it('keeps only the first photo of a repeated delivery', async () => {
    const { hero, stop } = await createStopInTransit();
    await deliverStop(hero, stop).expect(200);
    const storedPhotos = await listStoredPhotos();

    await deliverStop(hero, stop).expect(200);

    expect(await listStoredPhotos()).toEqual(storedPhotos);
  });

  it('keeps no photo of a refused delivery', async () => {
    const { hero, stop } = await createStopInTransit();
    await failStop(hero, stop).expect(200);
    const storedPhotos = await listStoredPhotos();

    await deliverStop(hero, stop).expect(409);

    expect(await listStoredPhotos()).toEqual(storedPhotos);
  });
});

describe('GET /stops/:id/proof', () => {
  async function createDeliveredStop() {
    const fixture = await createStopInTransit();
    await deliverStop(fixture.hero, fixture.stop).expect(200);
    return fixture;
  }

  it('answers 404 to another vendor', async () => {
    const { stop } = await createDeliveredStop();

    expect((await getProof(await createVendor(server), stop)).status).toBe(404);
  });

  it('answers 401 without a token', async () => {
    const { stop } = await createDeliveredStop();

    expect((await getProof(server, stop)).status).toBe(401);
  });

  it('answers 404 before the stop is delivered', async () => {
    const { vendor, stop } = await createStopInTransit();

    expect((await getProof(vendor, stop)).status).toBe(404);
  });

  it('answers 404 when the file is missing', async () => {
    const { vendor, stop } = await createDeliveredStop();
    const [{ proofPhotoKey }] = await listStops(vendor, stop.batchId);
    await server.mediaStore.remove(proofPhotoKey);

    expect((await getProof(vendor, stop)).status).toBe(404);
  });

  it('forbids shared caches to store the photo', async () => {
    const { vendor, stop } = await createDeliveredStop();

    expect((await getProof(vendor, stop)).get('Cache-Control')).toContain('private');
  });
});

import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { AppError, createValidationError } from '../errors.ts';
import { addDays } from '../time/clock.ts';
import { createPhotoKey, type MediaStore } from './media-store.ts';
import { markPhotosUnused, type MediaContext } from './unused-photos.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 1600;
/** Optimized coding holds the whole image in memory, for a file that is only slightly smaller. */
const JPEG_OPTIONS = { quality: 78, optimiseCoding: false };
const UNUSED_UPLOAD_LIFETIME_DAYS = 1;
const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];

// No upload is decoded twice, so libvips' cache would only hold memory.
sharp.cache(false);

/** Leaves half of Node's thread pool to compression, files and password hashes. */
const limitEncoding = pLimit(2);

function rejectPhoto(code: 'invalid_image' | 'too_many_pixels'): never {
  throw createValidationError([{ path: 'photo', code }]);
}

/** Returns an upright JPEG without metadata; a phone's EXIF data includes its GPS position. */
export function encodePhoto(image: Buffer): Promise<Buffer> {
  // Some phones' cameras write valid JPEG files on which the decoder reports warnings.
  return sharp(image, { failOn: 'error' })
    .rotate()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Reads only the header, so that a small file cannot make the server decode a huge image. */
async function readImageHeader(upload: Buffer): Promise<Metadata> {
  return sharp(upload, { limitInputPixels: false }).metadata();
}

/** Validates, encodes and stores an image, and returns its key. Keep it with `markPhotoUsed`. */
export async function storePhoto(
  { pool, clock, mediaStore }: MediaContext,
  upload: Buffer,
): Promise<string> {
  const header = await readImageHeader(upload).catch(() => rejectPhoto('invalid_image'));
  if (!UPLOAD_FORMATS.includes(header.format)) rejectPhoto('invalid_image');
  if (header.width * header.height > MAX_PIXEL_COUNT) rejectPhoto('too_many_pixels');
  const photo = await limitEncoding(encodePhoto, upload).catch(() => rejectPhoto('invalid_image'));

  const key = createPhotoKey();
  await markPhotosUnused(pool, [key], addDays(clock.now(), UNUSED_UPLOAD_LIFETIME_DAYS));
  await mediaStore.save(key, photo);
  return key;
}

/** Throws `not_found` when there is no key, or no photo under it. */
export async function readPhoto(
  mediaStore: MediaStore,
  key: string | null | undefined,
): Promise<Buffer> {
  const photo = key && (await mediaStore.read(key));
  if (!photo) throw new AppError('not_found', 'The photo does not exist');
  return photo;
}

import { runInTransaction } from '../../db/transaction.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { readPhoto, storePhoto } from '../../media/photos.ts';
import { markPhotosUnused, markPhotoUsed, removePhotos } from '../../media/unused-photos.ts';
import { lockVendor, updatePhotoKey } from './queries.ts';
import type { Vendor } from './schemas.ts';
import { getVendor } from './service.ts';

async function replacePhotoKey(
  dependencies: AppDependencies,
  vendorId: string,
  photoKey: string | null,
): Promise<Vendor> {
  const { pool, clock } = dependencies;
  const previousVendor = await runInTransaction(pool, async (client) => {
    const vendor = await lockVendor(client, vendorId, 'NO KEY UPDATE');
    if (!vendor) return null;
    await updatePhotoKey(client, vendorId, photoKey);
    if (photoKey) await markPhotoUsed(client, photoKey);
    if (vendor.photoKey) await markPhotosUnused(client, [vendor.photoKey], clock.now());
    return vendor;
  });
  const unusedKey = previousVendor ? previousVendor.photoKey : photoKey;
  if (unusedKey) await removePhotos(dependencies, [unusedKey]);
  if (!previousVendor) throw new AppError('profile_missing');
  return { ...previousVendor, photoKey };
}

export async function saveVendorPhoto(
  dependencies: AppDependencies,
  vendorId: string,
  upload: Buffer,
): Promise<Vendor> {
  return replacePhotoKey(dependencies, vendorId, await storePhoto(dependencies, upload));
}

export function deleteVendorPhoto(
  dependencies: AppDependencies,
  vendorId: string,
): Promise<Vendor> {
  return replacePhotoKey(dependencies, vendorId, null);
}

export async function getVendorPhoto(
  dependencies: AppDependencies,
  vendorId: string,
): Promise<Buffer> {
  const { photoKey } = await getVendor(dependencies, vendorId);
  return readPhoto(dependencies.mediaStore, photoKey);
}

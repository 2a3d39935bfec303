import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/services/types';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.75;

/**
 * Opens the system's photo picker, which needs no permission. Resolves to null when the vendor
 * cancels. The result is always a small JPEG: the server reads no HEIC, and uploads cost data.
 */
export async function pickPhoto(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PIXELS) {
    const isLandscape = asset.width >= asset.height;
    context.resize(isLandscape ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: 'shopfront.jpg', mimeType: 'image/jpeg' };
}

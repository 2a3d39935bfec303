import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/slices/sessionSlice';

/**
 * Returns the expo-image source for an API route that needs the session's token, or undefined when
 * `photoKey` is null. The key is part of the URL, so a replaced photo is never served from a cache.
 */
export function useProtectedImageSource(
  path: string,
  photoKey: string | null,
): ImageSource | undefined {
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  return useMemo(() => {
    if (!photoKey || !token) return undefined;
    return {
      uri: `${apiUrl}${path}?key=${encodeURIComponent(photoKey)}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [apiUrl, path, photoKey, token]);
}

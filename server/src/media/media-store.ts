import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Holds JPEG photos. A key is never reused, so the content under it never changes. */
export interface MediaStore {
  /** Resolves once the photo is on durable storage. `key` comes from `createPhotoKey`. */
  save(key: string, photo: Buffer): Promise<void>;
  /** Resolves to null when no photo has this key. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when no photo has this key. */
  remove(key: string): Promise<void>;
}

export function createPhotoKey(): string {
  return `${randomUUID()}.jpg`;
}

/** The key's first characters name a subdirectory, which keeps each directory small. */
const SUBDIRECTORY_NAME_LENGTH = 2;

/** Instances that share a database must also share `rootDirectory`. */
export function createFileMediaStore(rootDirectory: string): MediaStore {
  function getFilePath(key: string): string {
    return join(rootDirectory, key.slice(0, SUBDIRECTORY_NAME_LENGTH), key);
  }

  return {
    async save(key, photo) {
      const filePath = getFilePath(key);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, photo, { flush: true });
    },
    async read(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(getFilePath(key), { force: true }),
  };
}

export async function assertWritable(mediaStore: MediaStore): Promise<void> {
  const key = createPhotoKey();
  await mediaStore.save(key, Buffer.alloc(0));
  await mediaStore.remove(key);
}

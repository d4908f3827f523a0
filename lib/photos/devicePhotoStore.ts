import { randomUUID } from 'expo-crypto';

import type { PhotoPath } from '@/domain/records';
import { PhotoError } from '@/lib/ports';
import type { PhotoStore, PhotoVariant } from '@/lib/ports';

import { photoFiles } from './photoFiles';
import { resizeToJpeg } from './resizeToJpeg';

// The full photo is written last, so that one that exists has its thumbnail.
const VARIANTS: readonly PhotoVariant[] = ['thumbnail', 'full'];
const LONG_EDGE: Record<PhotoVariant, number> = { thumbnail: 320, full: 2048 };
const THUMBNAIL_PREFIX = 'thumbnail-';

const fileName = (path: PhotoPath, variant: PhotoVariant): string =>
  variant === 'thumbnail' ? THUMBNAIL_PREFIX + path : path;

const photoPathOf = (name: string): PhotoPath => name.replace(THUMBNAIL_PREFIX, '');

const leaveForNextStart = (): void => {};

async function save(sourceUri: string): Promise<PhotoPath> {
  const path = `${randomUUID()}.jpg`;
  try {
    for (const variant of VARIANTS) {
      await photoFiles.adopt(await resizeToJpeg(sourceUri, LONG_EDGE[variant]), fileName(path, variant));
    }
  } catch (cause) {
    await remove(path).catch(leaveForNextStart);
    // Phones give no code for a full disk, and little else stops a write to the app's own folder.
    throw cause instanceof PhotoError ? cause : new PhotoError('full', { cause });
  }
  await photoFiles.removeIfCached(sourceUri).catch(leaveForNextStart);
  return path;
}

async function remove(path: PhotoPath): Promise<void> {
  await Promise.all(VARIANTS.map((variant) => photoFiles.remove(fileName(path, variant))));
}

export function createDevicePhotoStore(): PhotoStore {
  return {
    save,
    remove,
    exists: (path) => photoFiles.exists(fileName(path, 'full')),
    open: (path, variant) => photoFiles.open(fileName(path, variant)),
    list: async () => [...new Set((await photoFiles.names()).map(photoPathOf))],
    clearCaches: () => photoFiles.clearCaches(),
  };
}

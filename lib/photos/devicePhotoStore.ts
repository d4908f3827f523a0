import { randomUUID } from 'expo-crypto';
import type { PhotoPath } from '@/domain/records';
import { PhotoError } from '@/lib/ports';
import type { PhotoStore, PhotoVariant } from '@/lib/ports';
import { photoFiles } from './photoFiles';
import { resizeToJpeg } from './resizeToJpeg';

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
    await write(sourceUri, path, 'full');
    await writeThumbnail(path);
  } catch (cause) {
    await remove(path).catch(leaveForNextStart);
    // Phones give no code for a full disk, and little else stops a write to the app's own folder.
    throw cause instanceof PhotoError ? cause : new PhotoError('full', { cause });
  }
  await photoFiles.removeIfCached(sourceUri).catch(leaveForNextStart);
  return path;
}

async function write(sourceUri: string, path: PhotoPath, variant: PhotoVariant): Promise<void> {
  await photoFiles.adopt(await resizeToJpeg(sourceUri, LONG_EDGE[variant]), fileName(path, variant));
}

/** From the stored photo, which is far quicker to decode than a camera's original. */
async function writeThumbnail(path: PhotoPath): Promise<void> {
  const full = await photoFiles.open(fileName(path, 'full'));
  if (!full) throw new Error('The photo was not stored');
  await write(full.uri, path, 'thumbnail').finally(full.close);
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

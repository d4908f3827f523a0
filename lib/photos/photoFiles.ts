import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photoFiles.types';

// The libraries use the same folder names on iOS and Android, and never empty them.
const SOURCE_CACHES = ['Camera', 'ImagePicker'];
const RESIZER_CACHE = 'ImageManipulator';

const cacheFolder = (name: string): Directory => new Directory(Paths.cache, name);
const photoFolder = (): Directory => new Directory(Paths.document, 'photos');
const photoFile = (name: string): File => new File(photoFolder(), name);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// On a full disk Android reports success for a JPEG that stops short of its end marker.
async function isWholeJpeg(file: File): Promise<boolean> {
  const bytes = await file.bytes();
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

export const photoFiles: PhotoFiles = {
  async adopt(jpegUri, name) {
    const jpeg = new File(jpegUri);
    try {
      if (!(await isWholeJpeg(jpeg))) throw new Error('The JPEG was cut off');
      photoFolder().create({ idempotent: true });
      await jpeg.move(photoFile(name));
    } catch (error) {
      deleteIfPresent(jpeg);
      throw error;
    }
  },

  remove: async (name) => deleteIfPresent(photoFile(name)),

  exists: async (name) => photoFile(name).exists,

  async open(name) {
    const file = photoFile(name);
    return file.exists ? { uri: file.uri, close: () => {} } : null;
  },

  // Unlike `list`, `info` makes no native object for each of thousands of files.
  names: async () => photoFolder().info().files ?? [],

  async removeIfCached(uri) {
    if (SOURCE_CACHES.some((name) => uri.startsWith(cacheFolder(name).uri))) deleteIfPresent(new File(uri));
  },

  clearCaches: async () => [...SOURCE_CACHES, RESIZER_CACHE].map(cacheFolder).forEach(deleteIfPresent),
};

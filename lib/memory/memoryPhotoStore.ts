import type { PhotoPath } from '@/domain/records';
import { PhotoError } from '@/lib/ports';
import type { PhotoFault, PhotoStore } from '@/lib/ports';

export interface MemoryPhotoStore extends PhotoStore {
  /** Makes every `save` fail with this fault, until it is called with null. */
  failWith(fault: PhotoFault | null): void;
}

export function createMemoryPhotoStore(): MemoryPhotoStore {
  const paths = new Set<PhotoPath>();
  let savedCount = 0;
  let fault: PhotoFault | null = null;

  return {
    async save() {
      if (fault) throw new PhotoError(fault);
      savedCount += 1;
      const path = `photo-${savedCount}.jpg`;
      paths.add(path);
      return path;
    },
    async remove(path) {
      paths.delete(path);
    },
    exists: async (path) => paths.has(path),
    open: async (path, variant) =>
      paths.has(path) ? { uri: `memory://${variant}/${path}`, close: () => {} } : null,
    list: async () => [...paths],
    clearCaches: async () => {},
    failWith(nextFault) {
      fault = nextFault;
    },
  };
}

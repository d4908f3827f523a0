import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './photoFiles.types';

const folder = createStore('photos', 'files');

export const photoFiles: PhotoFiles = {
  async adopt(jpegUri, name) {
    try {
      const response = await fetch(jpegUri);
      await set(name, await response.blob(), folder);
    } finally {
      URL.revokeObjectURL(jpegUri);
    }
  },

  remove: (name) => del(name, folder),

  exists: async (name) => (await get<Blob>(name, folder)) !== undefined,

  async open(name) {
    const jpeg = await get<Blob>(name, folder);
    if (!jpeg) return null;
    const uri = URL.createObjectURL(jpeg);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  names: () => keys<string>(folder),

  // In a browser the camera and the picker write no copies.
  removeIfCached: async () => {},
  clearCaches: async () => {},
};

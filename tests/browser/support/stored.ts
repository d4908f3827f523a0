import type { Page } from '@playwright/test';
import { SITE_URL } from './site';

/** Contents by name. Bytes are read as one character each, so that they can be searched and compared. */
export type Contents = Record<string, string>;

type StoredFile = [name: string, bytes: Uint8Array];

const asText = (files: StoredFile[]): Contents =>
  Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]));

/** The files of the photo store, thumbnails included. */
export function storedPhotos(page: Page): Promise<Contents> {
  return page
    .evaluate(async () => {
      const answerTo = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const photos = await answerTo(indexedDB.open('photos'));
      const folder = photos.transaction('files').objectStore('files');
      const [names, files] = await Promise.all([answerTo(folder.getAllKeys()), answerTo(folder.getAll())]);
      photos.close();
      const contents = await Promise.all(files.map((file) => file.bytes()));
      return names.map((name, at): StoredFile => [String(name), contents[at]]);
    })
    .then(asText);
}

/** Every file in the site's private file system, which is where SQLite keeps its own. */
function storedFiles(page: Page): Promise<Contents> {
  return page
    .evaluate(async () => {
      const files: StoredFile[] = [];
      const read = async (folder: FileSystemDirectoryHandle) => {
        for await (const entry of folder.values()) {
          if (entry.kind === 'directory') await read(entry);
          else files.push([entry.name, await (await entry.getFile()).bytes()]);
        }
      };
      await read(await navigator.storage.getDirectory());
      return files;
    })
    .then(asText);
}

function storedValues(page: Page): Promise<Contents> {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function everythingStored(page: Page) {
  return {
    photos: await storedPhotos(page),
    files: await storedFiles(page),
    values: await storedValues(page),
  };
}

/** Makes the browser refuse whatever needs more than this many bytes. */
export async function leaveRoomFor(page: Page, bytes: number): Promise<void> {
  const { origin } = new URL(SITE_URL);
  const session = await page.context().newCDPSession(page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
}

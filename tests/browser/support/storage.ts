import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { createSqliteRepository } from '@/lib/sqlite/repository';
import { createKeyValues, openNodeDriver } from '../../support/nodeSqlite';
import { putting } from '../../support/rows';
import type { Rows } from '../../support/rows';
import { SITE_URL } from './site';

/** The bytes of a real database that holds these rows, after `sql` has been run on it. */
export async function databaseOf(rows: Rows, sql = ''): Promise<Buffer> {
  const folder = mkdtempSync(join(tmpdir(), 'materials-'));
  const file = join(folder, 'materials.db');
  const driver = openNodeDriver(file);
  await createSqliteRepository(async () => driver, createKeyValues()).apply(putting(rows));
  await driver.execAsync(sql);
  driver.close();
  const bytes = readFileSync(file);
  rmSync(folder, { recursive: true });
  return bytes;
}

/** Leaves the app for a page of the same site, from which its storage can be reached. */
export async function leaveApp(page: Page): Promise<void> {
  await page.goto(`${SITE_URL}metadata.json`);
}

/** Replaces the database of an app that has been started once and then left. */
export async function putDatabase(page: Page, bytes: Buffer): Promise<void> {
  await page.evaluate(async (base64) => {
    // expo-sqlite keeps a pool of files, each with its real name in a header of 4,096 bytes.
    const HEADER = 4096;
    const content = await (await fetch(`data:;base64,${base64}`)).blob();
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of pool.values()) {
      const name = (await (await file.getFile()).slice(0, 512).text()).split('\0')[0];
      if (!name.includes('materials.db')) continue;
      // The app's worker lets go of its files a moment after its page is gone.
      let writer;
      for (let tries = 0; !writer && tries < 100; tries++) {
        writer = await file
          .createWritable({ keepExistingData: true })
          .catch(() => new Promise((resolve) => setTimeout(resolve, 50)));
      }
      await writer.truncate(HEADER);
      if (name.endsWith('.db')) await writer.write({ type: 'write', position: HEADER, data: content });
      await writer.close();
    }
  }, bytes.toString('base64'));
}

/** Stores one picture, with its thumbnail, under each of the paths. */
export async function putPhotos(page: Page, paths: readonly string[], longEdge = 1024): Promise<void> {
  await page.evaluate(
    async ([names, edge]) => {
      const draw = (width: number) => {
        const canvas = new OffscreenCanvas(width, width * 0.75);
        const pen = canvas.getContext('2d');
        const cell = width / 64;
        for (let at = 0; at < 64 * 48; at++) {
          pen.fillStyle = `hsl(${(at * 7) % 60} 45% ${35 + ((at * 13) % 40)}%)`;
          pen.fillRect((at % 64) * cell, Math.floor(at / 64) * cell, cell, cell);
        }
        return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      };
      const [full, thumbnail] = await Promise.all([draw(edge), draw(320)]);
      const opening = indexedDB.open('photos');
      opening.onupgradeneeded = () => opening.result.createObjectStore('files');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('files', 'readwrite');
      for (const name of names) {
        writing.objectStore('files').put(full, name);
        writing.objectStore('files').put(thumbnail, `thumbnail-${name}`);
      }
      await new Promise((resolve) => (writing.oncomplete = resolve));
      opening.result.close();
    },
    [paths, longEdge] as const,
  );
}

/** Starts the app on these rows, with a picture for every path that they name. */
export async function seed(page: Page, rows: Rows, longEdge?: number): Promise<void> {
  const paths = [
    ...[...(rows.items ?? []), ...(rows.progressPhotos ?? [])].map((row) => row.photoPath),
    ...(rows.projects ?? []).map((project) => project.targetPhotoPath),
  ].filter((path) => path !== null);
  await leaveApp(page);
  await putDatabase(page, await databaseOf(rows));
  await putPhotos(page, paths, longEdge);
  await startApp(page);
}

export async function startApp(page: Page): Promise<void> {
  await page.goto(SITE_URL);
  await page.getByRole('heading').first().waitFor();
}

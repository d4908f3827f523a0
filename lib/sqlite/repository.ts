import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Repository } from '../ports';
import { createConnection } from './connection';
import type { Connection } from './connection';
import type { SqlDriver } from './driver';
import { throwStorageError } from './faults';
import { draftSlot, erasingSlot, settingsSlot } from './keyValues';
import type { KeyValueStore } from './keyValues';
import { setUp } from './setUp';
import { eraseRecords, readRecords, writeChanges } from './tables';

export type { KeyValueStore, SqlDriver };

export function createSqliteRepository(open: () => Promise<SqlDriver>, keyValues: KeyValueStore): Repository {
  const settings = settingsSlot(keyValues);
  const draft = draftSlot(keyValues);
  const erasing = erasingSlot(keyValues);
  // It is never closed: closing copies the log into the file, even a damaged or newer one.
  let db: Connection | undefined;
  let trusted = false;

  /** After any failure the database is checked again before it is used. */
  async function withDatabase<Result>(work: (db: Connection) => Promise<Result>): Promise<Result> {
    try {
      db ??= createConnection(await open());
      if (!trusted) await setUp(db);
      trusted = true;
      return await work(db);
    } catch (error) {
      trusted = false;
      return throwStorageError(error);
    }
  }

  return {
    async load() {
      const [records, storedSettings, storedDraft] = await Promise.all([
        withDatabase(readRecords),
        settings.read().catch(() => DEFAULT_SETTINGS),
        draft.read().catch(() => null),
      ]);
      return { records, settings: storedSettings, draft: storedDraft };
    },
    apply: (changes) => withDatabase((connection) => writeChanges(connection, changes)),
    saveSettings: (value) => settings.write(value).catch(throwStorageError),
    saveDraft: (value) => draft.write(value).catch(throwStorageError),
    isErasing: () => erasing.read().catch(throwStorageError),
    setErasing: (value) => erasing.write(value || null).catch(throwStorageError),
    async erase() {
      await withDatabase(eraseRecords);
      await settings.write(null).catch(throwStorageError);
      await draft.write(null).catch(throwStorageError);
    },
  };
}

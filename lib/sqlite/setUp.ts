import { StorageError } from '../ports';
import type { Connection } from './connection';
import { MIGRATIONS } from './schema';

/** Brings the database to this release's version. Nothing is written until it has proved whole and ours. */
export async function setUp(db: Connection): Promise<void> {
  // An earlier failure may have taken its own rollback with it.
  await db.rollBack();

  const version = await pragma<number>(db, 'user_version');
  if (version > MIGRATIONS.length) throw new StorageError('newer-release');

  const verdict = await pragma<string>(db, 'quick_check');
  if (verdict !== 'ok') throw new StorageError('damaged', { cause: verdict });

  // A commit in WAL mode waits for the disk once, where a rollback journal waits at least twice.
  await db.exec('PRAGMA synchronous = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  for (const [from, step] of MIGRATIONS.entries()) {
    if (from >= version) await db.transaction(() => db.exec(`${step}; PRAGMA user_version = ${from + 1}`));
  }
}

async function pragma<Value>(db: Connection, name: string): Promise<Value> {
  const [row] = await db.query<Record<string, Value>>(`PRAGMA ${name}`);
  return row?.[name] as Value;
}

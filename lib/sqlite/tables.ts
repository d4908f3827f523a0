import type { ChangeSet } from '@/domain/changes';
import { keyOf, TABLES } from '@/domain/records';
import type { Records, Row, RowOf, TableName } from '@/domain/records';
import type { Connection } from './connection';

/** The key comes first. */
// prettier-ignore
const COLUMNS: { readonly [Name in TableName]: readonly (keyof RowOf[Name])[] } = {
  items: ['id', 'name', 'category', 'quantity', 'unit', 'size', 'unitPrice', 'photoPath', 'notes',
    'createdAt', 'updatedAt'],
  projects: ['id', 'title', 'description', 'status', 'targetPhotoPath', 'createdAt', 'startedAt',
    'completedAt', 'totalCost'],
  requirements: ['id', 'projectId', 'itemId', 'requiredQty', 'usedQty', 'deductedQty',
    'unitPriceAtCompletion', 'nameAtCompletion', 'sizeAtCompletion', 'unitAtCompletion'],
  steps: ['id', 'projectId', 'position', 'text', 'doneAt'],
  progressPhotos: ['id', 'projectId', 'position', 'photoPath', 'caption', 'takenAt'],
  ticks: ['itemId', 'boughtQty', 'updatedAt'],
};

// A table's rows travel as one JSON text in either direction, so the round trips do not grow with the rows.

export async function readRecords(db: Connection): Promise<Records> {
  const [texts] = await db.query<Record<TableName, string>>(`SELECT ${TABLES.map(rowsAsJson).join()}`);
  const tables = Object.entries(texts ?? {}).map(([table, text]) => {
    const rows: Row[] = JSON.parse(text);
    return [table, new Map(rows.map((row) => [keyOf(row), row]))];
  });
  return Object.fromEntries(tables) as Records;
}

export function writeChanges(db: Connection, changes: ChangeSet): Promise<void> {
  return db.transaction(async () => {
    for (const table of TABLES) {
      const { put = [], remove = [] } = changes[table] ?? {};
      if (remove.length > 0) await db.query(deleteFromJson(table), JSON.stringify(remove));
      if (put.length > 0) await db.query(upsertFromJson(table), JSON.stringify(put));
    }
  });
}

export async function eraseRecords(db: Connection): Promise<void> {
  await db.transaction(() => db.exec(TABLES.map((table) => `DELETE FROM ${table};`).join('')));
  // Deleted text stays in free pages until the file is rebuilt, and in the log until that is emptied.
  await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

/** In the order of adding, which an upsert keeps. */
function rowsAsJson(table: TableName): string {
  const fields = COLUMNS[table].map((column) => `'${column}', ${column}`);
  return `(SELECT json_group_array(json_object(${fields.join()}))
    FROM (SELECT * FROM ${table} ORDER BY rowid)) AS ${table}`;
}

function deleteFromJson(table: TableName): string {
  const [key] = COLUMNS[table];
  return `DELETE FROM ${table} WHERE ${key} IN (SELECT value FROM json_each(?))`;
}

/** Without `WHERE true`, SQLite reads `ON CONFLICT` as the start of a join. */
function upsertFromJson(table: TableName): string {
  const columns = COLUMNS[table];
  const [key, ...others] = columns;
  return `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${others.map((column) => `${column} = excluded.${column}`).join()}`;
}

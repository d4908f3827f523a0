import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createSqliteRepository } from '@/lib/sqlite/repository';
import type { SqlDriver } from '@/lib/sqlite/repository';
import { MIGRATIONS } from '@/lib/sqlite/schema';
import { createKeyValues, createNodeRepository, openNodeDriver } from '../support/nodeSqlite';
import { anItem, aProject, putting, recordsOf } from '../support/rows';
import { scratchFolders } from './scratchFolders';

const PAGE = 4096;
const ROWS = {
  items: Array.from({ length: 400 }, (_, n) => anItem({ id: `item-${n}`, name: `Walnut ${n}` })),
};
const ONE_MORE = { projects: [aProject()] };

const newFolder = scratchFolders();
let file: string;

beforeEach(() => {
  file = join(newFolder(), 'materials.db');
});

const repositoryOn = (driver: SqlDriver) => createSqliteRepository(async () => driver, createKeyValues());

async function fillFile(finalSql = '') {
  const driver = openNodeDriver(file);
  await repositoryOn(driver).apply(putting(ROWS));
  await driver.execAsync(finalSql);
  driver.close();
}

async function expectUntouched(fault: string) {
  const before = readFileSync(file);
  const driver = openNodeDriver(file);
  const repository = repositoryOn(driver);
  await expect(repository.load()).rejects.toMatchObject({ fault });
  await expect(repository.apply(putting(ONE_MORE))).rejects.toMatchObject({ fault });
  await expect(repository.erase()).rejects.toMatchObject({ fault });
  // Closing would bring to light anything that was written to the log.
  driver.close();
  expect(readFileSync(file).equals(before)).toBe(true);
}

describe('the database file', () => {
  it('gives the next start what was written', async () => {
    await createNodeRepository(file).apply(putting(ROWS));
    expect((await createNodeRepository(file).load()).records).toEqual(recordsOf(ROWS));
  });

  it('waits for the disk at every commit', async () => {
    const driver = openNodeDriver(file);
    await repositoryOn(driver).load();
    const statement = await driver.prepareAsync('SELECT * FROM pragma_journal_mode, pragma_synchronous');
    const cursor = await statement.executeAsync([]);
    expect(await cursor.getAllAsync()).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  });

  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['is no database', () => Buffer.from('Dear diary, '.repeat(100))],
    ['is cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
    [
      'has a ruined schema',
      (bytes) => Buffer.from(bytes.toString('latin1').replaceAll('TABLE', '?????'), 'latin1'),
    ],
    ['has a ruined index', (bytes) => bytes.fill(0xff, 2 * PAGE, 3 * PAGE)],
    [
      'has ruined rows',
      (bytes) => bytes.fill(0, bytes.indexOf('Walnut 200'), bytes.indexOf('Walnut 200') + PAGE),
    ],
  ])('is left alone when it %s', async (_, damage) => {
    await fillFile();
    writeFileSync(file, damage(readFileSync(file)));
    await expectUntouched('damaged');
  });

  it('is left alone when a newer release wrote it', async () => {
    await fillFile(`PRAGMA journal_mode = DELETE; PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expectUntouched('newer-release');
  });

  it('keeps no half of a migration, which the next load finishes', async () => {
    const driver = openNodeDriver(file);
    const repository = repositoryOn(driver);
    await driver.execAsync('PRAGMA max_page_count = 6');
    await expect(repository.load()).rejects.toMatchObject({ fault: 'full' });

    await driver.execAsync('PRAGMA max_page_count = 1000');
    expect((await repository.load()).records).toEqual(recordsOf({}));
  });

  it('refuses a change set that does not fit, and goes on working', async () => {
    const driver = openNodeDriver(file);
    const repository = repositoryOn(driver);
    await repository.load();
    // The limit cannot go below the present size.
    await driver.execAsync('PRAGMA max_page_count = 1');
    await expect(repository.apply(putting(ROWS))).rejects.toMatchObject({ fault: 'full' });
    await repository.apply(putting(ONE_MORE));
    expect((await repository.load()).records).toEqual(recordsOf(ONE_MORE));

    await driver.execAsync('PRAGMA max_page_count = 1000');
    await repository.apply(putting(ROWS));
    expect((await repository.load()).records).toEqual(recordsOf({ ...ROWS, ...ONE_MORE }));
  });

  it('loads once another tab has let go of it', async () => {
    await fillFile();
    const chromiumRefusal = new Error(
      "Failed to execute 'createSyncAccessHandle' on 'FileSystemFileHandle': Access Handles cannot be " +
        'created if there is another open Access Handle or Writable stream associated with the same file.',
    );
    const open = jest.fn(async () => openNodeDriver(file)).mockRejectedValueOnce(chromiumRefusal);
    const repository = createSqliteRepository(open, createKeyValues());
    await expect(repository.load()).rejects.toMatchObject({ fault: 'in-use' });
    expect((await repository.load()).records).toEqual(recordsOf(ROWS));
  });

  it('holds no deleted name after an erase, nor does its log or the key-value store', async () => {
    const entries = new Map<string, string>();
    const filesWithName = () =>
      readdirSync(dirname(file)).filter((name) => readFileSync(join(dirname(file), name)).includes('Walnut'));
    await fillFile();
    const repository = createNodeRepository(file, createKeyValues(entries));
    await repository.apply({ items: { remove: ROWS.items.slice(100).map(({ id }) => id) } });
    await repository.saveDraft({ form: 'item', recordId: null, text: { name: 'Walnut' }, photoPath: null });
    expect(filesWithName()).toEqual(['materials.db', 'materials.db-wal']);

    await repository.erase();
    expect(filesWithName()).toEqual([]);
    expect(entries.size).toBe(0);
  });
});

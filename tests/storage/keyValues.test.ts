import { DEFAULT_SETTINGS } from '@/domain/settings';
import { KEYS } from '@/lib/sqlite/keyValues';
import type { KeyValueStore } from '@/lib/sqlite/keyValues';
import { createKeyValues, createNodeRepository } from '../support/nodeSqlite';
import { anItem, putting, recordsOf } from '../support/rows';

const ROWS = { items: [anItem()] };
const RECORDS_ALONE = { records: recordsOf(ROWS), settings: DEFAULT_SETTINGS, draft: null };

async function loadWith(keyValues: KeyValueStore) {
  const repository = createNodeRepository(':memory:', keyValues);
  await repository.apply(putting(ROWS));
  return repository.load();
}

const holding = (entries: Record<string, string>) => createKeyValues(new Map(Object.entries(entries)));
const failing = (message: string) => () => Promise.reject(new Error(message));

describe('the key-value store', () => {
  it.each(['', '{"units":', 'null', '7', '[]', '{"form":"shed"}'])(
    'gives the defaults and no draft for %j, and every record',
    async (text) => {
      expect(await loadWith(holding({ [KEYS.settings]: text, [KEYS.draft]: text }))).toEqual(RECORDS_ALONE);
    },
  );

  it('keeps the settings that are readable beside those that are not', async () => {
    const text = JSON.stringify({ currencySymbol: '€', includePlanning: 'no', units: [1], unknown: true });
    const { settings } = await loadWith(holding({ [KEYS.settings]: text }));
    expect(settings).toEqual({ ...DEFAULT_SETTINGS, currencySymbol: '€' });
  });

  it('does not hold back the records when it cannot be read', async () => {
    expect(await loadWith({ ...createKeyValues(), getItem: failing('Unreadable') })).toEqual(RECORDS_ALONE);
  });

  it.each([
    ['database or disk is full (code 13 SQLITE_FULL)', 'full'],
    [`Setting the value of '${KEYS.settings}' exceeded the quota.`, 'full'],
    ['Failed to write manifest file.', 'failed'],
  ])('reports %j as %s', async (message, fault) => {
    const repository = createNodeRepository(':memory:', { ...createKeyValues(), setItem: failing(message) });
    await expect(repository.saveSettings(DEFAULT_SETTINGS)).rejects.toMatchObject({ fault });
  });
});

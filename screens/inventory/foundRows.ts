import type { Item } from '@/domain/records';

/** A search's result as a list shows it. */
export function foundRows(found: {
  matches: readonly Item[];
  close: readonly Item[];
}): readonly (Item | string)[] {
  return found.close.length === 0 ? found.matches : [...found.matches, 'Close matches', ...found.close];
}

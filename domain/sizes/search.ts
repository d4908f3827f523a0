import type { Item } from '../records';
import { parseQuery, satisfies, type Query } from './query';
import { otherReadings } from './readings';
import { searchKeysOf, type MeasuredText, type SearchKeys } from './searchKeys';
import { searchText } from './text';
import { unfinishedQueries } from './unfinished';

export interface SearchResult {
  readonly matches: readonly Item[];
  /** The items that would match once the query is finished, or by a looser name for their size. */
  readonly close: readonly Item[];
}

/** Longer text is a stray paste, and finds nothing. */
const LONGEST_QUERY = 500;

/** Both lists keep the order of `items`. */
export function searchItems(items: readonly Item[], query: string): SearchResult {
  const trimmed = query.trim();
  if (trimmed.length > LONGEST_QUERY) return { matches: [], close: [] };
  const typed = searchText(trimmed);
  if (typed === '') return { matches: items, close: [] };

  const readings = [typed, ...otherReadings(typed)];
  const finished = readings.map(finishedQuery);
  const unfinished = readings.flatMap(unfinishedQueries);
  const either = [...finished, ...unfinished];
  const matches: Item[] = [];
  const close: Item[] = [];
  for (const item of items) {
    const keys = searchKeysOf(item);
    // Typed in a row, the name "Trim 1" and the size "1/2" read as one number, so titles count too.
    if (satisfiesAny(keys, finished) || keys.title === typed) matches.push(item);
    else if (satisfiesAny(keys, unfinished) || beginsLiterally(keys, typed)) close.push(item);
    else if (keys.loose && satisfiesAny(keys.loose, either)) close.push(item);
  }
  return { matches, close };
}

/** Does the item's share of the work ahead of the first search. */
export function prepareSearch(item: Item): void {
  searchKeysOf(item);
}

/** Signs that would be skipped beside other pieces, such as x or a hyphen, are looked for when alone. */
function finishedQuery(typed: string): Query {
  const query = parseQuery(typed);
  return query.words.length + query.chains.length > 0 ? query : { words: [typed], chains: [] };
}

function beginsLiterally({ title, size }: SearchKeys, typed: string): boolean {
  return title.startsWith(typed) || size.startsWith(typed);
}

function satisfiesAny(keys: MeasuredText, queries: readonly Query[]): boolean {
  for (const query of queries) if (satisfies(keys, query)) return true;
  return false;
}

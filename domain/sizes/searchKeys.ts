import type { Item } from '../records';
import { measuresIn, type Measure } from './measures';
import { memoized } from './memo';
import { readingsOf, searchText } from './text';

export interface SearchKeys {
  /** The name, each reading of the size, and the notes, on lines of their own. */
  readonly text: string;
  /** Name and size on one line, as someone would type them. */
  readonly title: string;
  readonly size: string;
  readonly measures: readonly Measure[];
}

// An item is replaced whenever it changes, so its keys never go stale.
export const searchKeysOf = memoized(keysOf, new WeakMap());

function keysOf(item: Item): SearchKeys {
  const name = searchText(item.name);
  const size = searchText(item.size ?? '');
  const text = [name, ...readingsOf(size), searchText(item.notes ?? '')].join('\n');
  const sizeEnd = name.length + 1 + size.length;

  // The numbers of a size are neighbours whatever stands between them: (Dia) 4mm (L) 50mm.
  const measures = measuresIn(text).map((measure, index, all) => {
    const followsInSize = measure.start < sizeEnd && (all[index - 1]?.start ?? 0) > name.length;
    return followsInSize && !measure.isLinked ? { ...measure, isLinked: true } : measure;
  });
  return { text, title: `${name} ${size}`, size, measures };
}

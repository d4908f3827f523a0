import type { Item } from '../records';
import { measuresIn, type Measure } from './measures';
import { memoized } from './memo';
import { looseSize, otherReadings } from './readings';
import { searchText } from './text';

export interface MeasuredText {
  readonly text: string;
  readonly measures: readonly Measure[];
}

/** Its text is the name, the size, their other readings and the notes, each on its own line. */
export interface SearchKeys extends MeasuredText {
  /** Name and size on one line, as someone would type them. */
  readonly title: string;
  readonly size: string;
  /** What makes it a close match only. */
  readonly loose: MeasuredText | undefined;
}

// An item is replaced whenever it changes, so its keys never go stale.
export const searchKeysOf = memoized(keysOf, new WeakMap());

function keysOf(item: Item): SearchKeys {
  const name = searchText(item.name);
  const size = searchText(item.size ?? '');
  const text = [name, size, ...[name, size].flatMap(otherReadings), searchText(item.notes ?? '')].join('\n');
  const sizeEnd = name.length + 1 + size.length;

  // The numbers of a size are neighbours whatever stands between them: (Dia) 4mm (L) 50mm.
  const measures = measuresIn(text).map((measure, index, all) => {
    const followsInSize = measure.start < sizeEnd && (all[index - 1]?.start ?? 0) > name.length;
    return followsInSize && !measure.isLinked ? { ...measure, isLinked: true } : measure;
  });
  const loose = looseSize(name, size);
  return {
    text,
    measures,
    title: `${name} ${size}`,
    size,
    loose: loose ? measured(`${name}\n${loose}`) : undefined,
  };
}

function measured(text: string): MeasuredText {
  return { text, measures: measuresIn(text) };
}

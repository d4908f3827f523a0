import type { Id } from '../records';
import { compareText } from '../sorting';
import { memoized } from './memo';
import { nameKey, sizeKey } from './sortKeys';

export interface Labelled {
  readonly id: Id;
  readonly name: string;
  readonly size: string | null;
}

/** By name in the given language, then by the numbers of the size. No two items tie. */
export function itemComparator(languageTag: string): (a: Labelled, b: Labelled) => number {
  const collator = collatorFor(languageTag);
  // Keyed by text, since an inventory repeats its names and sizes.
  const nameKeyOf = memoized(nameKey);
  const sizeKeyOf = memoized(sizeKey);
  const alphabetically = (a: string, b: string): number => (a === b ? 0 : collator.compare(a, b));

  return (a, b) =>
    (a.name === b.name ? 0 : alphabetically(nameKeyOf(a.name), nameKeyOf(b.name))) ||
    (a.size === b.size ? 0 : compareText(sizeKeyOf(a.size), sizeKeyOf(b.size))) ||
    alphabetically(a.size ?? '', b.size ?? '') ||
    alphabetically(a.name, b.name) ||
    compareText(a.id, b.id);
}

function collatorFor(languageTag: string): Intl.Collator {
  try {
    return new Intl.Collator(languageTag);
  } catch {
    // Some systems report tags that Intl refuses, such as en-US@posix.
    return new Intl.Collator('en');
  }
}

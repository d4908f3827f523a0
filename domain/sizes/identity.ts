import type { Item } from '../records';
import { memoized } from './memo';
import { likeliestReading } from './readings';
import { plainText } from './text';

type Named = Pick<Item, 'name'>;
type Sized = Pick<Item, 'name' | 'size'>;

// A space between two numbers is kept: 1 1/4 is not 11/4, and "4, 5" is not 4,5.
const SPACE = /(\d[.,]?)\s(?=\d)|\s/g;

// Remembered by text, since one item is compared with the whole shelf after every change.
const unspaced = memoized((text: string): string =>
  likeliestReading(plainText(text)).replace(SPACE, (_, numberEnd?: string) =>
    numberEnd ? `${numberEnd} ` : '',
  ),
);

export function sameName(a: Named, b: Named): boolean {
  return unspaced(a.name) === unspaced(b.name);
}

export function sameNameAndSize(a: Sized, b: Sized): boolean {
  return sameName(a, b) && unspaced(a.size ?? '') === unspaced(b.size ?? '');
}

export function sameUnit(a: string, b: string): boolean {
  return plainText(a) === plainText(b);
}

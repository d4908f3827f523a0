import * as fc from 'fast-check';
import { itemComparator } from '@/domain/sizes/order';
import { searchItems } from '@/domain/sizes/search';
import { labelledItem } from './labelledItem';
import { loadCases } from './loadCases';

interface SizeCases {
  search: { name: string; size: string | null; notes?: string; query: string; match: boolean }[];
  order: { name: string; sizes: string[] }[];
}

const cases = loadCases<SizeCases>('sizes.json');

test.each(cases.search)('$query on $name, $size: $match', ({ name, size, notes, query, match }) => {
  const item = labelledItem(name, size, notes);
  expect(searchItems([item], query).matches).toEqual(match ? [item] : []);
});

test.each(cases.order)('orders the sizes of $name', ({ name, sizes }) => {
  const shuffles = fc.sample(fc.shuffledSubarray(sizes, { minLength: sizes.length }), {
    seed: 1,
    numRuns: 10,
  });
  for (const shuffled of shuffles) {
    const items = shuffled.map((size) => labelledItem(name, size)).sort(itemComparator('en'));
    expect(items.map((item) => item.size)).toEqual(sizes);
  }
});

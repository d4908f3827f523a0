import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { keepTotal } from '@/domain/costs';
import type { Id, Records } from '@/domain/records';
import { aisleOrder, shoppingLineOf, shoppingLines } from '@/domain/shopping/list';
import type { ShoppingLine } from '@/domain/shopping/list';
import { purchasesAt } from '@/domain/shopping/restock';
import { keepSorted } from '@/domain/sorting';
import type { AppState } from '../store';
import { selectItemComparator } from './inventory';

const selectRecords = (state: AppState): Records => state.records;

/** Most changes leave every line as it is, and then nothing that shows the list is redrawn. */
const SAME_WHILE_ALIKE = {
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (a: unknown[], b: unknown[]) =>
      a.length === b.length && a.every((line, at) => line === b[at]),
  },
};

export const selectIncludePlanning = (state: AppState): boolean => state.settings.includePlanning;

export const selectUnorderedLines = createSelector(
  selectRecords,
  selectIncludePlanning,
  shoppingLines,
  SAME_WHILE_ALIKE,
);

export const selectEstimate = createSelector(selectUnorderedLines, keepTotal());

const selectAisleSorter = createSelector(selectItemComparator, (compare) => keepSorted(aisleOrder(compare)));

export const selectLines = createSelector(selectUnorderedLines, selectAisleSorter, (lines, sort) =>
  sort(lines),
);

export const selectLine = (state: AppState, itemId: Id): ShoppingLine | undefined =>
  shoppingLineOf(itemId, state.records, state.settings.includePlanning);

export const selectStranded = createSelector(
  selectRecords,
  selectIncludePlanning,
  (records, includePlanning) => purchasesAt('stranded', records, includePlanning),
  SAME_WHILE_ALIKE,
);

export const selectLineCountWithPlanning = createSelector(
  selectRecords,
  (records) => shoppingLines(records, true).length,
);

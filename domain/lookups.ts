import { weakMapMemoize } from 'reselect';
import type { Id, Table } from './records';

const NONE: readonly never[] = [];

const groupByProject = weakMapMemoize(<T extends { readonly projectId: Id }>(table: Table<T>) => {
  const groups = new Map<Id, T[]>();
  for (const row of table.values()) {
    const group = groups.get(row.projectId);
    if (group) group.push(row);
    else groups.set(row.projectId, [row]);
  }
  return groups;
});

/** One project's rows of a table, in no particular order. */
export function rowsOfProject<T extends { readonly projectId: Id }>(
  table: Table<T>,
  projectId: Id,
): readonly T[] {
  return groupByProject(table).get(projectId) ?? NONE;
}

export function idsOf(rows: readonly { readonly id: Id }[]): Id[] {
  return rows.map((row) => row.id);
}

/** The position after the last of these rows. */
export function nextPosition(rows: readonly { readonly position: number }[]): number {
  return rows.reduce((next, row) => Math.max(next, row.position + 1), 0);
}

export interface Turnover<T> {
  /** In their earlier order. */
  readonly kept: T[];
  readonly gone: T[];
  readonly fresh: T[];
}

/** Rows are immutable and an action replaces few of them, so identity tells what is left to work out. */
export function turnover<T>(before: readonly T[], after: Iterable<T>): Turnover<T> {
  const unseen = new Set(after);
  const kept: T[] = [];
  const gone: T[] = [];
  for (const row of before) (unseen.delete(row) ? kept : gone).push(row);
  return { kept, gone, fresh: [...unseen] };
}

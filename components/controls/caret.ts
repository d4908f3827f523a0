export interface Caret {
  readonly start: number;
  readonly end: number;
}

/** A phone reports every move of the cursor, so the last report is where it is. */
export function caretOf(_box: unknown, reported: Caret | null): Caret | null {
  return reported;
}

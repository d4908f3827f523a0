import type { Id, PhotoPath } from './records';

/** An editor as it was typed, kept only while the user is in the system's picker or settings. */
export interface Draft {
  readonly form: 'item' | 'project';
  /** Null for a record that is not saved yet. */
  readonly recordId: Id | null;
  readonly text: Readonly<Record<string, string>>;
  readonly photoPath: PhotoPath | null;
}

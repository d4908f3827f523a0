import type { Id, PhotoPath } from './records';

/** A material is a new item that a project needs. */
export const DRAFT_FORMS = ['item', 'material', 'project', 'progress-photo'] as const;

/** A form as it was typed, kept only while the user is in the system's picker or settings. */
export interface Draft {
  readonly form: (typeof DRAFT_FORMS)[number];
  /** The record that is edited, or the project that a material or photo is for. Null for a new item or project. */
  readonly recordId: Id | null;
  readonly text: Readonly<Record<string, string>>;
  readonly photoPath: PhotoPath | null;
}

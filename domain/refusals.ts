import type { Item, Project } from './records';

/** Why an action did not happen, with the facts that its message needs. */
export type Refusal =
  | { readonly kind: 'gone' | 'read-only' | 'not-completed' | 'not-on-list' | 'materials-changed' }
  | { readonly kind: 'over-limit' | 'already-used' | 'other-unit'; readonly item: Item }
  | { readonly kind: 'twin'; readonly twin: Item }
  | { readonly kind: 'needed-by-active'; readonly item: Item; readonly projects: readonly Project[] };

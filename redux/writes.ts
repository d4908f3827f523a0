import type { Draft } from '@/domain/draft';
import type { Intent } from '@/domain/intent';
import { droppedPhotos } from '@/domain/photos';
import type { Refusal } from '@/domain/refusals';
import type { Settings } from '@/domain/settings';
import { StorageError } from '@/lib/ports';
import type { StorageFault } from '@/lib/ports';
import { removeUnnamed } from './photos';
import { committed } from './slices/records';
import { isMirroring } from './slices/session';
import { settingsSaved } from './slices/settings';
import type { Job } from './store';

export type Failure = Refusal | { readonly kind: 'not-stored'; readonly fault: StorageFault };
export type Outcome<T = void> =
  { readonly ok: true; readonly value: T } | { readonly ok: false; readonly failure: Failure };

export function faultOf(error: unknown): StorageFault {
  return error instanceof StorageError ? error.fault : 'failed';
}

function notStored(fault: StorageFault): Outcome<never> {
  return { ok: false, failure: { kind: 'not-stored', fault } };
}

/** Waits for its turn in the queue, and turns a storage error into an outcome. */
export function inTurn<T>(job: Job<Outcome<T>>): Job<Outcome<T>> {
  return (dispatch, getState, { enqueue }) =>
    enqueue(async () => (isMirroring(getState().session) ? dispatch(job) : notStored('failed'))).catch(
      (error: unknown) => notStored(faultOf(error)),
    );
}

export const DONE: Outcome = { ok: true, value: undefined };

/** The one way in which records change: plan, commit, mirror, then drop the photos that were let go. */
export function perform<T>(intent: Intent<T>): Job<Outcome<T>> {
  return inTurn<T>(async (dispatch, getState, { repository, now, newId }) => {
    const { records, settings } = getState();
    const plan = intent({ records, settings, now: now(), newId });
    if (!plan.ok) return { ok: false, failure: plan.refusal };

    await repository.apply(plan.changes);
    dispatch(committed(plan.changes));
    await dispatch(removeUnnamed(droppedPhotos(records, plan.changes)));
    return { ok: true, value: plan.value };
  });
}

export type SettingsChange = (settings: Settings) => Partial<Settings>;

export function changeSettings(change: SettingsChange): Job<Outcome> {
  return inTurn(async (dispatch, getState, { repository }) => {
    const before = getState().settings;
    const settings = { ...before, ...change(before) };
    await repository.saveSettings(settings);
    dispatch(settingsSaved(settings));
    return DONE;
  });
}

export function keepDraft(draft: Draft | null): Job<Outcome> {
  return inTurn(async (_dispatch, _getState, { repository }) => {
    await repository.saveDraft(draft);
    return DONE;
  });
}

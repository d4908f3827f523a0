import { unnamedPhotos } from '@/domain/photos';
import type { PhotoPath } from '@/domain/records';
import { PhotoError } from '@/lib/ports';
import type { PhotoFault } from '@/lib/ports';
import { isMirroring } from './slices/session';
import type { Job } from './store';

export type SavedPhoto =
  { readonly ok: true; readonly path: PhotoPath } | { readonly ok: false; readonly fault: PhotoFault };

/** Writes the file only. A record names it later, or `releasePhotos` takes it away again. */
export function savePhoto(sourceUri: string): Job<SavedPhoto> {
  return async (_dispatch, _getState, { photos, enqueue }) => {
    // The sweep at start must be over, but resizing is too slow to hold up the queue.
    await enqueue(() => Promise.resolve());
    try {
      return { ok: true, path: await photos.save(sourceUri) };
    } catch (error) {
      return { ok: false, fault: error instanceof PhotoError ? error.fault : 'unreadable' };
    }
  };
}

/** Removes those of the files that no record names once all earlier writes are done. */
export function releasePhotos(paths: readonly PhotoPath[]): Job {
  return (dispatch, _getState, { enqueue }) => enqueue(() => dispatch(removeUnnamed(paths)));
}

/** For jobs that hold the queue. A file that will not go is left to the sweep at the next start. */
export function removeUnnamed(paths: readonly PhotoPath[]): Job {
  return async (_dispatch, getState, { photos }) => {
    const { session, records } = getState();
    if (!isMirroring(session)) return;
    await Promise.allSettled(unnamedPhotos(paths, records).map((path) => photos.remove(path)));
  };
}

import type { Draft } from '@/domain/draft';
import { removeUnnamed } from './photos';
import { blocked, loaded, loading } from './slices/session';
import type { Job } from './store';
import { DONE, faultOf, inTurn } from './writes';
import type { Outcome } from './writes';

export function start(): Job {
  return (dispatch, _getState, { enqueue }) => enqueue(() => dispatch(open));
}

/** Once the mark is written there is no way back: the app stays blocked until everything is gone. */
export function eraseEverything(): Job<Outcome> {
  return inTurn(async (dispatch, _getState, { repository }) => {
    await repository.setErasing(true);
    await dispatch(open);
    return DONE;
  });
}

const open: Job = async (dispatch, _getState, { repository }) => {
  dispatch(loading());
  let isErasing = false;
  try {
    isErasing = await repository.isErasing();
    if (isErasing) await dispatch(finishErasing);
    isErasing = false;

    const stored = await repository.load();
    dispatch(loaded(stored));
    await dispatch(tidyUp(stored.draft));
  } catch (error) {
    const fault = faultOf(error);
    dispatch(blocked(isErasing && fault !== 'in-use' ? 'erase-unfinished' : fault));
  }
};

const finishErasing: Job = async (_dispatch, _getState, { repository, photos }) => {
  // Photos go first, because rewriting the database takes a little free space.
  await Promise.all((await photos.list()).map((path) => photos.remove(path)));
  await photos.clearCaches();
  await repository.erase();
  await repository.setErasing(false);
};

/** Only ever after a good load. What fails here is tried again at the next start. */
function tidyUp(draft: Draft | null): Job {
  return async (dispatch, _getState, { repository, photos }) => {
    await Promise.allSettled([
      photos
        .list()
        .then((paths) => dispatch(removeUnnamed(paths.filter((path) => path !== draft?.photoPath)))),
      photos.clearCaches(),
      // Also a draft that could not be read, which must not come back once its photo is swept.
      repository.saveDraft(null),
    ]);
  };
}

import type { ChangeSet } from './changes';
import { keyOf } from './records';
import type { Item, PhotoPath, ProgressPhoto, Project, Records } from './records';

const TABLES_WITH_PHOTOS = ['items', 'projects', 'progressPhotos'] as const;

function photoOf(row: Item | Project | ProgressPhoto | undefined): PhotoPath | null {
  if (!row) return null;
  return 'targetPhotoPath' in row ? row.targetPhotoPath : row.photoPath;
}

/** The paths that no record names. A duplicated item shares its photo, so one owner going is not enough. */
export function unnamedPhotos(paths: readonly PhotoPath[], records: Records): PhotoPath[] {
  if (paths.length === 0) return [];
  const unnamed = new Set(paths);
  for (const name of TABLES_WITH_PHOTOS) {
    for (const row of records[name].values()) unnamed.delete(photoOf(row) ?? '');
  }
  return [...unnamed];
}

/** The paths that the rows in a change set let go of. */
export function droppedPhotos(before: Records, changes: ChangeSet): PhotoPath[] {
  return TABLES_WITH_PHOTOS.flatMap((name) => {
    const { put = [], remove = [] } = changes[name] ?? {};
    const replaced = put.filter((row) => photoOf(row) !== photoOf(before[name].get(row.id))).map(keyOf);
    return [...replaced, ...remove].flatMap((id) => photoOf(before[name].get(id)) ?? []);
  });
}

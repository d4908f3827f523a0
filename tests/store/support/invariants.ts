import type { Records } from '@/domain/records';
import { repositoryOf } from './device';
import type { Device } from './device';
import type { TestApp } from './testApp';

export function namedPhotos({ items, projects, progressPhotos }: Records) {
  const paths = [
    ...[...items.values(), ...progressPhotos.values()].map((row) => row.photoPath),
    ...[...projects.values()].map((project) => project.targetPhotoPath),
  ];
  return new Set(paths.filter((path) => path !== null));
}

export async function storedPhotos({ photos }: Device) {
  return new Set(await photos.list());
}

/** Gives what a fresh load found. */
export async function expectStoreEqualsDatabase({ device, state }: TestApp) {
  const stored = await repositoryOf(device).load();
  expect({ records: state.records, settings: state.settings }).toEqual({ ...stored, draft: undefined });
  return stored;
}

export async function expectExactlyNamedPhotos({ device, records }: TestApp) {
  expect(await storedPhotos(device)).toEqual(namedPhotos(records));
}

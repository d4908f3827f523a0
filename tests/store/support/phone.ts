import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDevicePhotoStore } from '@/lib/photos/devicePhotoStore';
import { createKeyValues } from '../../support/nodeSqlite';
import { phoneDisk } from '../../support/phoneDisk';
import { aDevice } from './device';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../../support/expoImageManipulator'));

beforeEach(() => phoneDisk.mount());
afterEach(() => phoneDisk.unmount());

export const databaseFile = () => join(phoneDisk.root, 'documents/materials.db');

/** A device whose database is a real file, and whose photo store is the phone's own, in a temporary folder. */
export function aPhone(entries = new Map<string, string>()) {
  return aDevice({ photos: createDevicePhotoStore(), keyValues: createKeyValues(entries) }, databaseFile());
}

/** The bytes of each file in a folder, by name. */
export function contentsOf(folder: string) {
  const files = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
  return Object.fromEntries(files.map(({ name }) => [name, readFileSync(join(folder, name), 'latin1')]));
}

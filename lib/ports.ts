import type { ChangeSet } from '@/domain/changes';
import type { Draft } from '@/domain/draft';
import type { PhotoPath, Records } from '@/domain/records';
import type { Settings } from '@/domain/settings';

export interface Stored {
  readonly records: Records;
  readonly settings: Settings;
  readonly draft: Draft | null;
}

/** Every method rejects with a `StorageError`, and then has changed nothing. */
export interface Repository {
  /** Opens and migrates the database if need be. It can be called again after a failure. */
  load(): Promise<Stored>;
  /** Writes the whole change set in one transaction. */
  apply(changes: ChangeSet): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  saveDraft(draft: Draft | null): Promise<void>;
  /** The mark that outlives an interrupted "Delete all data", so that the next start finishes it. */
  isErasing(): Promise<boolean>;
  setErasing(erasing: boolean): Promise<void>;
  /** Removes records, settings and the draft without a trace. It may stop halfway, and is safe to repeat. */
  erase(): Promise<void>;
}

export type StorageFault = 'full' | 'damaged' | 'newer-release' | 'in-use' | 'failed';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    options?: ErrorOptions,
  ) {
    super(`Storage fault: ${fault}`, options);
  }
}

export type PhotoVariant = 'thumbnail' | 'full';

export interface OpenPhoto {
  readonly uri: string;
  /** Frees the memory behind `uri`. */
  close(): void;
}

export interface PhotoStore {
  /** Stores a picture and its thumbnail under a new name, or rejects with a `PhotoError` and stores nothing. */
  save(sourceUri: string): Promise<PhotoPath>;
  /** Removes a photo and its thumbnail. A missing one is no error. */
  remove(path: PhotoPath): Promise<void>;
  exists(path: PhotoPath): Promise<boolean>;
  /** Null when the file is missing. */
  open(path: PhotoPath, variant: PhotoVariant): Promise<OpenPhoto | null>;
  /** Every path with anything stored under it, half-written ones included. */
  list(): Promise<PhotoPath[]>;
  /** Removes the copies that the camera, the picker and the resizer leave behind. */
  clearCaches(): Promise<void>;
}

export type PhotoFault = 'full' | 'unreadable';

export class PhotoError extends Error {
  constructor(
    readonly fault: PhotoFault,
    options?: ErrorOptions,
  ) {
    super(`Photo fault: ${fault}`, options);
  }
}

// A stand-in for expo-file-system on node:fs. It throws where the Swift and Kotlin sources throw.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type * as Expo from 'expo-file-system';

import { phoneDisk } from './phoneDisk';

class Entry {
  protected path: string;

  constructor(base: string | Directory, ...names: string[]) {
    this.path = join(fileURLToPath(typeof base === 'string' ? base : base.uri), ...names);
  }

  get exists() {
    return existsSync(this.path);
  }

  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry implements Pick<Expo.File, 'uri' | 'exists' | 'delete' | 'bytes'> {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  async bytes() {
    return new Uint8Array(readFileSync(this.path));
  }

  async move(destination: File) {
    if (destination.exists) throw new Error('The destination already exists');
    renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export class Directory extends Entry implements Pick<Expo.Directory, 'uri' | 'exists' | 'create' | 'info'> {
  get uri(): string {
    return pathToFileURL(join(this.path, '/')).href;
  }

  create({ idempotent }: Expo.DirectoryCreateOptions = {}) {
    if (!(idempotent && this.exists)) mkdirSync(this.path);
  }

  info(): Expo.DirectoryInfo {
    return this.exists ? { exists: true, files: readdirSync(this.path) } : { exists: false };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(phoneDisk.root).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(phoneDisk.root).href, 'cache');
  },
};

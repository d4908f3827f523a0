import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The app's folders on a phone, as a real temporary folder that the Expo stand-ins share. */
export const phoneDisk = {
  root: '',
  freeBytes: Infinity,
  /** They differ in what the manipulator does when the disk is full. */
  platform: 'ios' as 'ios' | 'android',

  mount(platform: 'ios' | 'android' = 'ios') {
    this.root = mkdtempSync(join(tmpdir(), 'phone disk-'));
    this.freeBytes = Infinity;
    this.platform = platform;
    for (const folder of ['documents', 'cache']) mkdirSync(join(this.root, folder));
  },

  unmount() {
    rmSync(this.root, { recursive: true, force: true });
  },

  /** Writes a file, given its path from the root, and returns its URI. */
  write(path: string, content: string | Uint8Array) {
    const file = join(this.root, path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, content);
    return pathToFileURL(file).href;
  },

  /** The names of the files at any depth in a folder. */
  files(folder: string) {
    return readdirSync(join(this.root, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name)
      .sort();
  },
};

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives the test file fresh folders, and removes them when it ends. */
export function scratchFolders(): () => string {
  const root = mkdtempSync(join(tmpdir(), 'materials-'));
  afterAll(() => rmSync(root, { recursive: true }));
  return () => mkdtempSync(join(root, 'case-'));
}

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Reads a table of cases from this folder, or from the one that CASES_DIR names. */
export function loadCases<Cases>(fileName: string): Cases {
  return JSON.parse(readFileSync(resolve(process.env.CASES_DIR || __dirname, fileName), 'utf8'));
}

import { writeSync } from 'node:fs';
import { createNodeRepository } from '../support/nodeSqlite';
import { putting } from '../support/rows';
import { generation } from './generation';

/** Writes one generation after another until it is killed, and prints the number of each that is confirmed. */
async function writeForever(file: string, first: number) {
  const repository = createNodeRepository(file);
  for (let n = first; ; n++) {
    const { steps, ...others } = generation(n);
    const remove = generation(n - 1).steps.map(({ id }) => id);
    await repository.apply({ ...putting(others), steps: { put: steps, remove } });
    writeSync(1, `${n}\n`);
  }
}

const [file = '', first] = process.argv.slice(2);
void writeForever(file, Number(first));

import { addItem } from '@/domain/inventory/items';
import { readPositiveQuantity, readPrice, readQuantity } from '@/domain/numbers/read';
import { addMaterial } from '@/domain/projects/materials';
import { addProject } from '@/domain/projects/projects';
import { oneOf, optional } from '@/domain/reading';
import type { Reading } from '@/domain/reading';
import { CATEGORIES } from '@/domain/records';
import { readName, readSize, readUnit } from '@/domain/text';
import { selectEstimate, selectLines } from '@/redux/selectors/shopping';
import { itemFields, projectFields } from '../store/support/scenes';
import { startOn, startWith } from '../store/support/testApp';
import { loadCases } from './loadCases';

interface ListCase {
  id: string;
  title: string;
  materials: (Record<'name' | 'category' | 'unit' | 'required' | 'stock', string> &
    Record<'size' | 'unitPrice', string | null>)[];
  expected: {
    lines: { name: string; size: string | null; buy: string; cost: string | null }[];
    shoppingTotal: string;
    completionTotal: string;
  };
}

function accepted<T>(reading: Reading<T>) {
  if (!reading.ok) throw new Error(`The text was refused: ${reading.problem.kind}`);
  return reading.value;
}

/** Types the list in, and starts the app again, so that the answers come from what was stored. */
async function enter({ title, materials }: ListCase) {
  const app = await startWith();
  const project = await app.do(
    addProject(projectFields({ title: accepted(readName(title)), status: 'active' })),
  );
  for (const typed of materials) {
    const fields = itemFields({
      name: accepted(readName(typed.name)),
      category: accepted(oneOf(CATEGORIES)(typed.category)),
      size: accepted(readSize(typed.size ?? '')),
      unit: accepted(readUnit(typed.unit)),
      quantity: accepted(readQuantity(typed.stock, '.')),
      unitPrice: accepted(optional((text) => readPrice(text, '.'))(typed.unitPrice ?? '')),
    });
    const item = await app.do(addItem(fields));
    await app.do(addMaterial(project.id, item.id, accepted(readPositiveQuantity(typed.required, '.'))));
  }
  return { app: await startOn(app.device), projectId: project.id };
}

const inOneOrder = (lines: ListCase['expected']['lines']) =>
  lines.map(({ name, size, buy, cost }) => JSON.stringify([name, size || null, buy, cost])).sort();

describe.each(loadCases<ListCase[]>('lists.json'))('$id', (list) => {
  it('gives the exact shopping lines and their total', async () => {
    const { state } = (await enter(list)).app;
    const lines = selectLines(state).map(({ item, quantity, cost }) => ({ ...item, buy: quantity, cost }));

    expect(inOneOrder(lines)).toEqual(inOneOrder(list.expected.lines));
    expect(selectEstimate(state).cost).toBe(list.expected.shoppingTotal);
  });

  it('gives the exact total on completion', async () => {
    const { app, projectId } = await enter(list);
    await app.do(app.completing(projectId));

    expect(app.records.projects.get(projectId)?.totalCost).toBe(list.expected.completionTotal);
  });
});

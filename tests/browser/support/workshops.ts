import type { Item, Requirement } from '@/domain/records';
import { aProject, aRequirement, anItem } from '../../support/rows';
import type { Rows } from '../../support/rows';

export const needing = (itemId: string, requiredQty: string, projectId = 'project'): Requirement =>
  aRequirement({ id: `${projectId}-${itemId}`, projectId, itemId, requiredQty });

export const BOARD = 'Pine board 1x4 910 mm';
export const SCREW = 'Wood screw 4x40 mm';
export const PAINT = 'Fence paint 2.5 L';

export const board = anItem({ id: 'board', size: '910 mm', unitPrice: '480', photoPath: 'board.jpg' });
export const screw = anItem({
  id: 'screw',
  name: 'Wood screw',
  size: '4x40 mm',
  category: 'fasteners',
  quantity: '3',
  unitPrice: '2',
  photoPath: 'screw.jpg',
  notes: 'Torx, countersunk',
});
export const paint = anItem({
  id: 'paint',
  name: 'Fence paint',
  size: '2.5 L',
  category: 'paint',
  quantity: '0',
  unit: 'can',
});

/** The Shelf is short of 3 boards, 37 screws and a can of paint, which has neither photo nor price. */
export const SHELF = {
  items: [board, screw, paint],
  projects: [aProject()],
  requirements: [needing('board', '5'), needing('screw', '40'), needing('paint', '1')],
} satisfies Rows;

export const numbered = <Row>(count: number, rowOf: (number: number) => Row): Row[] =>
  Array.from({ length: count }, (_, index) => rowOf(index + 1));

/** The Shelf needs 5 each of "Bolt M1", "Bolt M2" and so on, and there are 2. */
export function shelfOfBolts(count: number) {
  const items: Item[] = numbered(count, (number) =>
    anItem({
      id: `bolt-${number}`,
      name: 'Bolt',
      size: `M${number}`,
      category: 'fasteners',
      photoPath: `bolt-${number}.jpg`,
    }),
  );
  return {
    items,
    projects: [aProject()],
    requirements: items.map(({ id }) => needing(id, '5')),
  } satisfies Rows;
}

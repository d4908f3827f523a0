import { anItem, aProject, aRequirement, aStep } from '../../support/rows';

export const BOARD = 'Pine board 1x4 910 mm';
export const SCREW = 'Wood screw 4x40';
export const PAINT = 'Fence paint';

export const board = anItem({ size: '910 mm', unitPrice: '480' });
export const shelf = aProject();

/** Two boards in stock, and an Active project that needs five. */
export const shortOfBoards = { items: [board], projects: [shelf], requirements: [aRequirement()] };

/** Three lines to buy: 3 boards, 37 screws and 2 L of paint, which has no photo and no price. */
export const threeToBuy = {
  items: [
    { ...board, photoPath: 'photo-1.jpg' },
    anItem({
      id: 'screw',
      name: 'Wood screw',
      size: '4x40',
      category: 'fasteners',
      quantity: '3',
      unitPrice: '0.1',
      notes: 'Torx head',
      photoPath: 'photo-2.jpg',
    }),
    anItem({ id: 'paint', name: PAINT, category: 'paint', quantity: '0', unit: 'L' }),
  ],
  projects: [shelf],
  requirements: [
    aRequirement(),
    aRequirement({ id: 'screws', itemId: 'screw', requiredQty: '40' }),
    aRequirement({ id: 'paint', itemId: 'paint', requiredQty: '2' }),
  ],
};

export const STEPS = ['Measure', 'Cut', 'Sand', 'Paint'];
export const steps = STEPS.map((text, position) => aStep({ id: text, text, position }));

import { anItem, aProject, aStep } from '../support/rows';

/** All that the database holds after the nth write. Every row differs from the write before. */
export function generation(n: number) {
  const places = Array.from({ length: 40 }, (_, place) => place);
  return {
    items: places.map((place) =>
      anItem({ id: `item-${place}`, quantity: `${n}`, notes: `${n} `.repeat(300) }),
    ),
    projects: [aProject({ title: `${n}` })],
    steps: places.map((position) => aStep({ id: `step-${n}-${position}`, position })),
  };
}

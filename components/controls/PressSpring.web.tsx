import type { ReactNode } from 'react';
import type { PressSpringProps } from './PressSpring';

const TRIGGER = { dataSet: { springs: true } };
const SHRUNK = {
  0.98: 'web:has-[[data-springs]:active]:scale-[0.98]',
  0.95: 'web:has-[[data-springs]:active]:scale-[0.95]',
};

/** In a browser `Animated` renders again on every frame, so the style sheet does it. */
export function PressSpring({ to, children }: PressSpringProps): ReactNode {
  return <div className={`flex flex-col web:transition-transform ${SHRUNK[to]}`}>{children(TRIGGER)}</div>;
}

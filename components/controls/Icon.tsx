import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { usePalette } from '../layout/palette';
import type { Tone } from './Txt';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: Props): ReactNode {
  return <Feather name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

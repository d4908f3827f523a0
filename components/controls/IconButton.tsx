import type { ReactNode } from 'react';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';
import type { Tone } from './Txt';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone, className = '', ...touchable }: Props): ReactNode {
  return (
    <Touchable className={`items-center justify-center rounded-full ${className}`} {...touchable}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

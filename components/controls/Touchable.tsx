import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps } from 'react-native';
import { spaceKey } from './spaceKey';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children' | 'style'> {
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  /** False for content that is only read-only, and must stay legible. */
  dimsWhenDisabled?: boolean;
  children?: ReactNode;
}

export function Touchable(props: TouchableProps): ReactNode {
  const { label, role = 'button', onPress, dimsWhenDisabled = true, className = '', ...pressable } = props;
  const dimmed = pressable.disabled && dimsWhenDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-touch min-w-touch active:opacity-70 ${dimmed} ${className}`}
      {...(role !== 'button' && !pressable.disabled && spaceKey(onPress))}
      {...pressable}
    />
  );
}

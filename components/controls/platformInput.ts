import type { TextInputProps } from 'react-native';

/** A phone takes these props as they are. */
export function platformInput(props: TextInputProps): TextInputProps {
  return props;
}

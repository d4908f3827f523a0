import type { TextInputProps } from 'react-native';

export function platformInput({
  selectTextOnFocus,
  submitBehavior,
  ...props
}: TextInputProps): TextInputProps {
  return {
    ...props,
    // react-native-web knows `submitBehavior` by its older name only.
    blurOnSubmit: submitBehavior === 'submit' ? false : undefined,
    // Its own `selectTextOnFocus` selects a moment later, and so swallows a key typed at once.
    onFocus(event) {
      if (selectTextOnFocus) (event.target as unknown as HTMLInputElement).select();
      props.onFocus?.(event);
    },
  };
}

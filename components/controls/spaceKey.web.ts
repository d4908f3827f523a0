import type { KeyboardEvent } from 'react';

/** react-native-web gives the space bar to buttons only, but checkboxes, radios and tabs need it too. */
export function spaceKey(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

import { Platform } from 'react-native';

/** A tap reaches its control while the keyboard is open, and a drag closes the keyboard. */
export const KEYBOARD_HABITS = {
  keyboardShouldPersistTaps: 'handled',
  // A browser counts any scroll as a drag, also its own towards the field that was just focused.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

/** A browser's arrow keys scroll only what holds the focus, so content without controls has to take it. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

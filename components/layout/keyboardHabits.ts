import { Platform } from 'react-native';

/** A tap reaches its control while the keyboard is open, and a drag closes the keyboard. */
export const KEYBOARD_HABITS = {
  keyboardShouldPersistTaps: 'handled',
  // A browser counts any scroll as a drag, also its own towards the field that was just focused.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

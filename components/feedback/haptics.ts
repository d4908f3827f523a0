import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // A device without a vibrator may reject, which is no reason to tell anyone.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

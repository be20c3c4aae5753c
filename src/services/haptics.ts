// Touch feedback. A device without it loses nothing, so failures are ignored.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function nudge(strength: 'light' | 'firm' = 'light'): void {
  impactAsync(strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(() => undefined);
}

import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Use `light` for send and like, and `medium` for a long press. */
export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS = 'light'): void {
  // The call rejects on a device without a vibration motor, which must not fail the action.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}

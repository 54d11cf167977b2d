import * as Haptics from 'expo-haptics';

const EFFECTS = {
  select: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays an effect on devices that have a vibration motor. */
export function playHaptic(effect: keyof typeof EFFECTS) {
  EFFECTS[effect]().catch(() => undefined);
}

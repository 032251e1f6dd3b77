import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // Some phones have no vibration motor.
  EFFECTS[effect]().catch(() => undefined);
}

import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  // A device without a vibration motor rejects, which must not fail the user's action.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}

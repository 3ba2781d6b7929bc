import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

const hapticPlayers = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: keyof typeof hapticPlayers): void {
  // A haptic only accompanies visible feedback, so its failure is not an error.
  hapticPlayers[kind]().catch(() => undefined);
}

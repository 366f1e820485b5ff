import * as Haptics from 'expo-haptics';

// The promises reject on a phone without a vibration motor.
function ignoreUnsupported() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreUnsupported);
}

export function playResultHaptic(isSuccess) {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Failure).catch(ignoreUnsupported);
}

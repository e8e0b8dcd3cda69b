// The one door to haptics, which applies the person's preference.
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { store } from './client';

const EFFECTS = {
  select: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function haptic(effect: keyof typeof EFFECTS): void {
  if (Platform.OS === 'web' || !store.getState().preferences.haptics) return;
  // A device without a motor refuses, and nothing depends on the buzz.
  EFFECTS[effect]().catch(() => {});
}

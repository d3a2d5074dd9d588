import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, the cross-platform calls run the vibrator directly and ignore the system's touch
// feedback setting. These two effects exist on every supported API level.
export function createHaptics() {
  if (Platform.OS === 'android') {
    return {
      playSelection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
      playSuccess: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click),
    };
  }
  return {
    playSelection: () => Haptics.selectionAsync(),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}

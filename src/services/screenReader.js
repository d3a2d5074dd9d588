import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  // Queued, because VoiceOver drops an immediate announcement when its focus moves.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};

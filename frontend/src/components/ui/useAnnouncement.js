import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `parts` through VoiceOver when they change. Android and browsers use `aria-live`. */
export function useAnnouncement(...parts) {
  const text = parts.filter(Boolean).join(' ');
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `text` through VoiceOver when it differs from `initialText`. iOS has no live regions. */
export function useAnnouncement(text, initialText) {
  const previousTextRef = useRef(initialText);
  useEffect(() => {
    if (text && text !== previousTextRef.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousTextRef.current = text;
  }, [text]);
}

import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` whenever it differs from the previous text, at first `initialText`. */
export function useAnnouncement(text: string | null, initialText: string | null = null): void {
  const previousText = useRef(initialText);

  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}

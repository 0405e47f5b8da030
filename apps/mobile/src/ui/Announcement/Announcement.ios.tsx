import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IAnnouncementProps } from './Announcement.typings';

/** iOS has no live regions, so VoiceOver is told. A screen that is mounted but hidden stays quiet. */
export function Announcement({ text, isAlert = false }: IAnnouncementProps): null {
  const navigation = use(NavigationContext);
  const lastText = useRef(isAlert ? null : text);
  useEffect(() => {
    if (text !== lastText.current && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    lastText.current = text;
  }, [text, navigation]);
  return null;
}

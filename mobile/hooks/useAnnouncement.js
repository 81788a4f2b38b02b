import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` when it appears. On a phone, role="alert" does not do that. */
export function useAnnouncement(text) {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on mount and on each change. Unlike a browser, VoiceOver and TalkBack do not announce `role="alert"`. */
export default function useAnnouncement(message: string): void {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}

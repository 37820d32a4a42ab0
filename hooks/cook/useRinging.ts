import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

const BUZZ_EVERY_MS = 1500;
const GIVE_UP_AFTER_MS = 60_000;

/** Calls for the cook's attention for a minute, or until its component leaves. */
export function useRinging(announcement: string) {
  const { haptics } = useDevice();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    haptics.buzz();
    const buzzing = setInterval(() => haptics.buzz(), BUZZ_EVERY_MS);
    const end = setTimeout(() => clearInterval(buzzing), GIVE_UP_AFTER_MS);
    return () => {
      clearInterval(buzzing);
      clearTimeout(end);
    };
  }, [haptics, announcement]);
}

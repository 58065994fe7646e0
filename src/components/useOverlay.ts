import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from './feedback/FeedbackContext';
import { useHardwareBack } from './useHardwareBack';

/**
 * Makes a mounted sheet or menu modal. Screen readers skip the screen under it, and it closes on
 * Android's Back and when a tapped reminder opens another screen.
 */
export function useOverlay(onDismiss: () => void): void {
  // Undefined for an overlay inside another, which renders outside the navigator.
  const navigation = use(NavigationContext);
  const { registerOverlay } = useFeedback();
  const handleBlur = useEffectEvent(onDismiss);

  useHardwareBack(onDismiss);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);
}

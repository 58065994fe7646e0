import { useKeyboardState } from 'react-native-keyboard-controller';

/** Neither platform resizes the window for the keyboard. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

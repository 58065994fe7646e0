import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether the window, measured in the user's text size, is narrower than minWidth. */
export function useIsNarrow(minWidth = NARROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Reports whether the window is as narrow as the smallest phones. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

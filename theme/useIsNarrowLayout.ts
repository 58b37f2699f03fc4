import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 355;

/** Returns true on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.4;

/** A multiplier for font sizes, applied on top of the system's font scale. */
export const TextScaleContext = createContext(1);

/** Returns the total factor by which text is enlarged. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * use(TextScaleContext);
}

/** Returns whether text is large enough that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

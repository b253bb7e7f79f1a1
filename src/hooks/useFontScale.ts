import { useWindowDimensions } from 'react-native';
import { getMaxFontScale } from '../constants/typography';

/** Below this width, measured in unscaled text, side-by-side layouts stack. */
const MIN_REGULAR_WIDTH = 340;

/** The factor by which body text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale('body'));
}

/** True on a narrow phone, or with large text. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}

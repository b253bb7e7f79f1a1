import { useWindowDimensions } from 'react-native';
import { getMaxFontScale } from '../../constants/typography';

const MIN_REGULAR_WIDTH = 260;
const MIN_WIDE_WIDTH = 350;

/** The factor by which body text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale('body'));
}

/** The window width that would fit as much text at the default text size. */
function useEffectiveWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when large text needs the whole width of a row, so decoration is left out. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < MIN_REGULAR_WIDTH;
}

/** True on the smallest phones and with enlarged text, where a line needs its short form. */
export function useIsNarrowLayout(): boolean {
  return useEffectiveWidth() < MIN_WIDE_WIDTH;
}

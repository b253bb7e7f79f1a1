import { mapValues } from 'es-toolkit/object/mapValues';
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  getMaxFontScale,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/typography';
import { createStylesHook } from '../../hooks/appearance/useTheme';

export const LIMITED_FONT_SCALE = 1.25;

const MaxFontScaleContext = createContext(Infinity);

/** For fixed bars and grids, whose text grows less so that it leaves room for the content. */
export function LimitedFontScale({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    getMaxFontScale(variant),
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

/** Small secondary text. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const variantStyles = StyleSheet.create(
  mapValues(TEXT_VARIANTS, font => ({ ...font, flexShrink: 1 })),
);
const useColorStyles = createStylesHook(colors =>
  mapValues(colors, color => ({ color })),
);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

import { createIconSet } from '@react-native-vector-icons/common';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/appearance/useTheme';
import iconGlyphs from './iconGlyphs.json';

// The font's full glyph map would add 180 kB to the bundle. To use another icon,
// copy its entry from the package's `glyphmaps/MaterialDesignIcons.json`.
const MaterialDesignIcons = createIconSet(iconGlyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = 'action',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
});

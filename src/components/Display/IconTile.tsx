import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { RADII } from '../../constants/dimensions';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { useTheme } from '../../hooks/appearance/useTheme';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 21, medium: 28, large: 30, hero: 48 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon,
  tone = 'action',
  size = 'small',
}: IconTileProps): ReactElement | null {
  const { colors } = useTheme();
  if (useIsCompactLayout() && size === 'small') {
    return null;
  }
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  small: { width: 38, height: 38, borderRadius: RADII.field },
  medium: { width: 56, height: 56, borderRadius: RADII.card },
  large: { width: 60, height: 60, borderRadius: RADII.full },
  hero: { width: 104, height: 104, borderRadius: RADII.full },
});

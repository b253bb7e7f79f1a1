import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import type { DayStatus } from '../../types/adherence.type';

export const DAY_STATUS_STYLES: Record<
  DayStatus,
  { label: string; textColor: ColorName }
> = {
  full: { label: 'All taken', textColor: 'white' },
  partial: { label: 'Some taken', textColor: 'text' },
  missed: { label: 'Missed', textColor: 'danger' },
  none: { label: 'Nothing due', textColor: 'textSecondary' },
  extraOnly: { label: 'As needed', textColor: 'info' },
  upcoming: { label: 'Upcoming', textColor: 'text' },
};

/** Each status has its own shape as well as its own color. */
export function DayMarker({
  status,
  size,
  children,
}: PropsWithChildren<{ status: DayStatus; size: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.circle, styles[status], { width: size, height: size }]}
    >
      {status === 'partial' && <View style={styles.lowerHalf} />}
      {status === 'extraOnly' && <View style={styles.dot} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.full,
  },
  full: { backgroundColor: colors.dayFull },
  partial: { backgroundColor: colors.warningContainer },
  lowerHalf: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '50%',
    backgroundColor: colors.dayPartial,
  },
  missed: { borderWidth: 2, borderColor: colors.barOver },
  none: { backgroundColor: colors.track },
  extraOnly: { backgroundColor: colors.infoContainer },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: RADII.full,
    backgroundColor: colors.info,
  },
  upcoming: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

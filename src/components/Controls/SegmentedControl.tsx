import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import type { SingleChoiceProps } from '../../types/option.type';
import { AppText } from '../Display/AppText';
import { PressableArea } from './PressableArea';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAction' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  touchTarget: { flexGrow: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.action },
}));

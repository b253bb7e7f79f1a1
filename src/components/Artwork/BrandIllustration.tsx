import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { RADII, SHADOWS } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { DoseFormArtwork, type DoseFormArtworkProps } from './DoseFormArtwork';
import { Logo } from './Logo';

/** Clockwise from the right. */
const FORMS: DoseFormArtworkProps[] = [
  { form: 'liquid', tint: 'teal' },
  { form: 'powder', tint: 'violet' },
  { form: 'gummy', tint: 'orange' },
  { form: 'tablet', tint: 'blue' },
  { form: 'capsule', tint: 'rose' },
  { form: 'softgel', tint: 'amber' },
];
const FULL_SIZE_WINDOW_HEIGHT = 840;
const START_ANGLE_RADIANS = 0.09;

/** The logo within a circle of the six dose forms. */
export function BrandIllustration({
  maxSize,
}: {
  maxSize: number;
}): ReactElement {
  const styles = useStyles();
  // Text and buttons keep their size on a short phone, so the picture shrinks faster than the window.
  const size =
    maxSize *
    Math.min(1, useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT) ** 2;
  const ringRadius = size * 0.4;
  const getCircleStyle = (diameter: number): ViewStyle => ({
    ...styles.circle,
    width: diameter,
    height: diameter,
  });
  return (
    <View
      aria-hidden
      style={[styles.canvas, { width: size, height: size * 0.94 }]}
    >
      <View style={[getCircleStyle(2 * ringRadius), styles.ring]} />
      <View style={[getCircleStyle(size * 0.48), styles.center]}>
        <Logo size={size * 0.36} />
      </View>
      {FORMS.map((artwork, index) => {
        const angle =
          START_ANGLE_RADIANS + (2 * Math.PI * index) / FORMS.length;
        const transform = [
          { translateX: ringRadius * Math.cos(angle) },
          { translateY: ringRadius * Math.sin(angle) },
        ];
        return (
          <View
            key={artwork.form}
            style={[getCircleStyle(size * 0.2), styles.form, { transform }]}
          >
            <DoseFormArtwork {...artwork} size={size * 0.135} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  canvas: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  ring: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    opacity: 0.55,
  },
  center: { backgroundColor: colors.actionContainer },
  form: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
}));

import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { useFontScale } from '../../hooks/appearance/useFontScale';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Overrides `gap` between the lines of a wrapping row. */
  rowGap?: keyof typeof SPACING;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
  /**
   * In a wrapping row: shares the line while it gets this width, which grows
   * with the text size, and otherwise takes a line of its own.
   */
  minWidth?: number;
}

function WrappingColumn({
  minWidth,
  style,
  ...viewProps
}: ViewProps & { minWidth: number }): ReactElement {
  // No `flexShrink`: Yoga ignores the basis of an only child that both grows and shrinks.
  const flexBasis = minWidth * useFontScale();
  return (
    <View
      style={[style, { flexBasis, flexGrow: 1, maxWidth: '100%' }]}
      {...viewProps}
    />
  );
}

export function Column({
  gap = 'none',
  rowGap = gap,
  align,
  justify,
  fills,
  minWidth,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const fullStyle = [
    columnGapStyles[gap],
    rowGapStyles[rowGap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    fills && styles.fill,
    style,
  ];
  return minWidth === undefined ? (
    <View style={fullStyle} {...viewProps} />
  ) : (
    <WrappingColumn minWidth={minWidth} style={fullStyle} {...viewProps} />
  );
}

/** Centered in the height that a scrolling screen leaves. */
export function CenteredColumn({
  style,
  ...flexProps
}: FlexProps): ReactElement {
  return (
    <Column justify="center" style={[styles.grow, style]} {...flexProps} />
  );
}

export function Row({
  wraps,
  style,
  ...flexProps
}: FlexProps & { wraps?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      gap="sm"
      style={[styles.row, wraps && styles.wrap, style]}
      {...flexProps}
    />
  );
}

/** Children at both ends, which move to separate lines when they do not fit. */
export function SpacedRow(flexProps: FlexProps): ReactElement {
  return <Row wraps justify="space-between" rowGap="none" {...flexProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
const columnGapStyles = StyleSheet.create(
  mapValues(SPACING, columnGap => ({ columnGap })),
);
const rowGapStyles = StyleSheet.create(
  mapValues(SPACING, rowGap => ({ rowGap })),
);
const alignStyles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
});

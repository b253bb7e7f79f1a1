import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/dimensions';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fills,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layout = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fills && styles.fill, style]} {...viewProps} />;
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
export function SpacedRow({ style, ...flexProps }: FlexProps): ReactElement {
  return (
    <Row
      wraps
      justify="space-between"
      style={[styles.noRowGap, style]}
      {...flexProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  noRowGap: { rowGap: 0 },
});

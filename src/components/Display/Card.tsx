import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';

const CARD_PADDING = 14;

export function Card({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.sides,
        styles.top,
        styles.bottom,
        styles.shadow,
        styles.padded,
      ]}
    >
      {children}
    </View>
  );
}

/** Rows with a divider between them. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A card whose children are rows. */
export function CardList({
  isHighlighted = false,
  children,
}: PropsWithChildren<{ isHighlighted?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.sides,
        styles.top,
        styles.bottom,
        styles.shadow,
        isHighlighted && styles.highlighted,
      ]}
    >
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** One row of a virtualized list that as a whole looks like a `CardList`. */
export function CardSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.sides,
        index === 0 && styles.top,
        index === rowCount - 1 && styles.bottom,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** The dark card that leads a screen. Its text takes the `onSummary` colors. */
export function SummaryCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={[styles.summary, styles.padded]}>{children}</View>;
}

const useStyles = createStylesHook(colors => ({
  sides: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  highlighted: { borderColor: colors.brand },
  shadow: { boxShadow: SHADOWS.card },
  padded: { padding: CARD_PADDING, gap: SPACING.sm },
  divider: { height: 1, backgroundColor: colors.divider },
  summary: { borderRadius: RADII.card, backgroundColor: colors.summarySurface },
}));

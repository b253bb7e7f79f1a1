import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/dimensions';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import {
  PressableArea,
  type PressableAreaProps,
} from '../Controls/PressableArea';
import { Column } from '../Layout/Flex';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';

export interface ListRowProps extends Omit<
  PressableAreaProps,
  'style' | 'children'
> {
  leading?: ReactNode;
  /** A line above the title, such as a brand. */
  overline?: ReactNode;
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** A figure at the end of the row, or below the subtitle when space is short. */
  value?: string;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  leading,
  overline,
  title,
  titleColor,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  children,
  ...pressableProps
}: ListRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const valueText = value !== undefined && (
    <AppText variant="bodyStrong" style={!isCompact && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <Column fills>
        {Boolean(overline) && <Caption>{overline}</Caption>}
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {isCompact && valueText}
        {children}
      </Column>
      {!isCompact && valueText}
      {trailing}
    </>
  );
  return onPress ? (
    <PressableArea onPress={onPress} style={styles.row} {...pressableProps}>
      {content}
    </PressableArea>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: 11,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});

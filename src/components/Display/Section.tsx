import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/dimensions';
import { LinkButton, type LinkAction } from '../Controls/LinkButton';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  badge?: BadgeProps;
  action?: LinkAction;
}

export function SectionHeader({
  title,
  icon,
  badge,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <SpacedRow style={styles.header}>
      <Row gap="xs" style={styles.title}>
        {icon && <Icon name={icon} />}
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {badge && <Badge {...badge} />}
      </Row>
      {action && <LinkButton {...action} />}
    </SpacedRow>
  );
}

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <Column style={styles.section}>
      <SectionHeader {...headerProps} />
      <Column gap="card">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, alignContent: 'center' },
  title: { maxWidth: '100%', paddingVertical: SPACING.xs },
  // The header's touch-target height already provides most of the space above it.
  section: { marginTop: -4 },
});

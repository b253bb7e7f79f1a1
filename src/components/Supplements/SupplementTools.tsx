import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { selectReorderCount } from '../../store/selectors/planningSelectors';
import { selectOpenFindings } from '../../store/selectors/safetySelectors';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Icon, type IconName } from '../Display/Icon';
import { SummaryTile } from '../Display/SummaryTile';
import { Row } from '../Layout/Flex';

interface ToolTileProps {
  icon: IconName;
  title: string;
  status: string;
  statusColor?: ColorName;
  onPress: () => void;
}

function ToolTile({
  icon,
  title,
  status,
  statusColor = 'onSummarySecondary',
  onPress,
}: ToolTileProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <SummaryTile onPress={onPress}>
      {!isCompact && <Icon name={icon} color="summaryGreen" />}
      <AppText variant="captionStrong" color="onSummary">
        {title}
      </AppText>
      <Caption color={statusColor}>{status}</Caption>
    </SummaryTile>
  );
}

function SafetyTile(): ReactElement {
  const navigation = useAppNavigation();
  const openCount = useAppSelector(selectOpenFindings).length;
  return (
    <ToolTile
      icon="shield-search"
      title="Safety check"
      status={openCount > 0 ? `${openCount} to review` : 'Limits, medicines'}
      statusColor={openCount > 0 ? 'summaryAmber' : undefined}
      onPress={() => navigation.navigate('SafetyCheck')}
    />
  );
}

function ShoppingTile(): ReactElement {
  const navigation = useAppNavigation();
  const reorderCount = useAppSelector(selectReorderCount);
  return (
    <ToolTile
      icon="cart-outline"
      title="Shopping list"
      status={reorderCount > 0 ? `${reorderCount} to reorder` : 'Stock, cost'}
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
}

function OrganizerTile(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ToolTile
      icon="view-grid-outline"
      title="Organizer"
      status="Fill or pack"
      onPress={() => navigation.navigate('Organizer')}
    />
  );
}

/** The tiles above the list of supplements. */
export function SupplementTools(): ReactElement {
  return (
    <SummaryCard>
      <Row wraps gap="xs" align="stretch" style={styles.row}>
        <SafetyTile />
        <ShoppingTile />
        <OrganizerTile />
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ row: { margin: -SPACING.xs } });

import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { hasIntake } from '../../domain/nutrients/nutrientTotals';
import { formatIntake } from '../../helpers/nutrient.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { NutrientTotal } from '../../types/nutrient.type';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { Badge } from '../Display/Badge';
import { Row, SpacedRow } from '../Layout/Flex';
import { NutrientBar } from './NutrientBar';
import { STATUS_STYLES } from './statusStyles';

const NutrientRowContent = memo(function NutrientRowContent({
  total,
}: {
  total: NutrientTotal;
}): ReactElement {
  const locale = useLocale();
  const { badge } = STATUS_STYLES[total.status];
  const isPresent = hasIntake(total);
  return (
    <>
      <SpacedRow rowGap="xs">
        <Row wraps gap="xs" style={styles.title}>
          <AppText variant="bodyStrong">{total.nutrient.name}</AppText>
          {isPresent && badge && <Badge {...badge} />}
          {isPresent && total.hasLimitForOthers && (
            <Badge
              label="Ask a clinician"
              tone="warning"
              icon="alert-outline"
            />
          )}
        </Row>
        <AppText
          variant="bodyStrong"
          color={isPresent ? 'text' : 'textSecondary'}
        >
          {formatIntake(total, locale)}
        </AppText>
      </SpacedRow>
      <NutrientBar total={total} />
    </>
  );
}, isDeepEqual);

export function NutrientRow({
  total,
  onPress,
}: {
  total: NutrientTotal;
  onPress: () => void;
}): ReactElement {
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <NutrientRowContent total={total} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: SPACING.card },
  title: { flexGrow: 1, maxWidth: '100%' },
});

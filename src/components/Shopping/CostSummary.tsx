import { sumBy } from 'es-toolkit/math';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TINT_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/dimensions';
import {
  COST_DAY_COUNT,
  getMonthlyCost,
  type MonthlyCost,
} from '../../domain/planning/monthlyCost';
import type { Currency } from '../../helpers/currency.helper';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectPlanSource } from '../../store/selectors/planningSelectors';
import { LinkButton } from '../Controls/LinkButton';
import { AppText, Caption } from '../Display/AppText';
import { CardList, SummaryCard } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import { CostSheet } from './CostSheet';

/** Cheaper supplements share one further segment. */
const MAX_SEGMENT_COUNT = 5;

function CostBar({ items }: MonthlyCost): ReactElement {
  const segments = items
    .map(({ supplement, cost }) => ({
      tint: supplement.tint,
      weight: Number(cost),
    }))
    .filter(({ weight }) => weight > 0);
  const totalWeight = sumBy(segments, ({ weight }) => weight);
  const otherWeight = sumBy(
    segments.slice(MAX_SEGMENT_COUNT),
    ({ weight }) => weight,
  );
  const visibleSegments = [
    ...segments.slice(0, MAX_SEGMENT_COUNT),
    ...(otherWeight > 0
      ? [{ tint: 'slate' as const, weight: otherWeight }]
      : []),
  ];
  return (
    <Row aria-hidden style={styles.bar}>
      {visibleSegments.map(({ tint, weight }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              flexGrow: weight / totalWeight,
              backgroundColor: TINT_COLORS[tint].strong,
            },
          ]}
        />
      ))}
    </Row>
  );
}

export function CostSummary({
  currency,
}: {
  currency: Currency;
}): ReactElement | null {
  const source = useAppSelector(selectPlanSource);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthlyCost = useMemo(
    () => getMonthlyCost(source, currency.fractionDigitCount),
    [source, currency],
  );
  const { items, total } = monthlyCost;
  if (items.length === 0) {
    return null;
  }
  const unpricedCount = items.filter(({ cost }) => cost === null).length;
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {unpricedCount === items.length ? (
        <CardList>
          <ListRow
            leading={<IconTile icon="tag-outline" />}
            title="Add prices"
            subtitle="See what your plan costs a month"
            onPress={openSheet}
          />
        </CardList>
      ) : (
        <SummaryCard>
          <Column accessible>
            <Caption color="onSummarySecondary">Your plan costs about</Caption>
            <AppText variant="title" color="onSummary">
              {currency.formatPrice(total)} a month
            </AppText>
          </Column>
          <CostBar {...monthlyCost} />
          <SpacedRow style={styles.footer}>
            <Caption color="onSummarySecondary">
              {unpricedCount > 0
                ? `${formatCount(unpricedCount, 'supplement has', 'supplements have')} no price`
                : `For the next ${COST_DAY_COUNT} days`}
            </Caption>
            <LinkButton
              label="See each"
              color="summaryGreen"
              onPress={openSheet}
            />
          </SpacedRow>
        </SummaryCard>
      )}
      {isSheetOpen && (
        <CostSheet
          items={items}
          currency={currency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: RADII.full },
  // The link's touch target extends into the card's padding.
  footer: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});

import type { ReactElement } from 'react';
import { hasIntake } from '../../domain/nutrients/nutrientTotals';
import type { NutrientTotal } from '../../types/nutrient.type';
import { AppText } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { SummaryTile } from '../Display/SummaryTile';
import { Row } from '../Layout/Flex';

const TILES = [
  { status: 'over', label: 'over limit', color: 'summaryRed' },
  { status: 'met', label: 'target met', color: 'summaryGreen' },
  { status: 'under', label: 'under target', color: 'summaryBlue' },
] as const;

/** Counts only the nutrients that have intake. */
export function StatusCounts({
  totals,
}: {
  totals: readonly NutrientTotal[];
}): ReactElement {
  return (
    <SummaryCard>
      <Row wraps gap="xs" align="stretch">
        {TILES.map(({ status, label, color }) => (
          <SummaryTile key={status}>
            <AppText variant="heading" color={color} align="center">
              {
                totals.filter(
                  total => total.status === status && hasIntake(total),
                ).length
              }
            </AppText>
            <AppText variant="tab" color="onSummary" align="center">
              {label}
            </AppText>
          </SummaryTile>
        ))}
      </Row>
    </SummaryCard>
  );
}

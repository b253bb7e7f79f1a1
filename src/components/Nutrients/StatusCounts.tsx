import type { ReactElement } from 'react';
import { hasIntake } from '../../domain/nutrients/nutrientTotals';
import type { NutrientTotal } from '../../types/nutrient.type';
import { SummaryCard } from '../Display/Card';
import { CountTiles } from '../Display/CountTiles';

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
      <CountTiles
        tiles={TILES.map(({ status, ...tile }) => ({
          ...tile,
          count: totals.filter(
            total => total.status === status && hasIntake(total),
          ).length,
        }))}
      />
    </SummaryCard>
  );
}

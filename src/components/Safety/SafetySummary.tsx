import type { ReactElement } from 'react';
import type { FindingGroups } from '../../domain/safety/findings/findingQueries';
import {
  formatCount,
  insertNonBreakingSpaces,
} from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectPlan } from '../../store/selectors/planSelectors';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import { Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { CountTiles } from '../Display/CountTiles';

export function SafetySummary({
  groups,
}: {
  groups: FindingGroups;
}): ReactElement {
  const productCount = useAppSelector(selectPlan).products.length;
  const medicineCount = useAppSelector(selectMedicines).length;
  return (
    <SummaryCard>
      <CountTiles
        tiles={[
          {
            count: groups.askSoon.length,
            label: 'ask soon',
            color: 'summaryRed',
          },
          {
            count: groups.review.length,
            label: 'to review',
            color: 'summaryAmber',
          },
          {
            count: groups.reviewed.length,
            label: 'reviewed',
            color: 'summaryGreen',
          },
        ]}
      />
      <Caption color="onSummarySecondary" align="center">
        {formatCount(productCount, 'supplement')} and{' '}
        {medicineCount === 0
          ? 'no medicines'
          : insertNonBreakingSpaces(formatCount(medicineCount, 'medicine'))}
      </Caption>
    </SummaryCard>
  );
}

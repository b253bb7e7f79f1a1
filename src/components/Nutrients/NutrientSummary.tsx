import type { ReactElement } from 'react';
import { subtractDecimals } from '../../domain/common/decimal';
import {
  filterDosesByBasis,
  hasIntake,
  isOverLimit,
} from '../../domain/nutrients/nutrientTotals';
import { getShortLimitName } from '../../helpers/limit.helper';
import { formatAmount } from '../../helpers/number.helper';
import { formatIntake, formatIuIntake } from '../../helpers/nutrient.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';
import type { IntakeBasis, NutrientTotal } from '../../types/nutrient.type';
import { AppText, Caption } from '../Display/AppText';
import { Badge } from '../Display/Badge';
import { SummaryCard } from '../Display/Card';
import { Column, SpacedRow } from '../Layout/Flex';
import { NutrientBar } from './NutrientBar';
import { STATUS_STYLES } from './statusStyles';

export function NutrientSummary({
  total,
  basis,
}: {
  total: NutrientTotal;
  basis: IntakeBasis;
}): ReactElement {
  const locale = useLocale();
  const { badge } = STATUS_STYLES[total.status];
  const excessAmount =
    isOverLimit(total) &&
    subtractDecimals(total.intakeTowardUpperLimit, total.limit.amount);
  const excessLabel =
    excessAmount &&
    `${formatAmount(excessAmount, total.nutrient.unit, locale)} over ${getShortLimitName(total.limit)}`;
  const doses = filterDosesByBasis(useAppSelector(selectTodayDoses), basis);
  return (
    <SummaryCard>
      <Column>
        <Caption color="onSummarySecondary">
          {joinDetails([
            basis === 'planned' ? 'Planned today' : 'Taken today',
            formatIuIntake(total, doses, locale),
          ])}
        </Caption>
        <SpacedRow>
          <AppText variant="title" color="onSummary">
            {formatIntake(total, locale)}
          </AppText>
          {badge && hasIntake(total) && (
            <Badge {...badge} label={excessLabel || badge.label} />
          )}
        </SpacedRow>
      </Column>
      <NutrientBar total={total} isOnSummary />
    </SummaryCard>
  );
}

import type { ReactElement } from 'react';
import { isOverLimit } from '../../domain/nutrients/nutrientTotals';
import {
  getLongRunAverage,
  isDaily,
  listNutrientRegimens,
} from '../../domain/safety/plan/plannedIntake';
import { describeLimit } from '../../helpers/limit.helper';
import { formatIntakeAsEntered } from '../../helpers/nutrient.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectPlan } from '../../store/selectors/planSelectors';
import type { NutrientTotal } from '../../types/nutrient.type';
import { Banner } from '../Feedback/Banner';

/** Renders nothing when every source of the nutrient is daily, or the average equals `total`. */
export function PlannedAverage({
  total,
}: {
  total: NutrientTotal;
}): ReactElement | null {
  const locale = useLocale();
  const regimens = listNutrientRegimens(
    useAppSelector(selectPlan),
    total.nutrient.id,
  );
  if (regimens.every(isDaily)) {
    return null;
  }
  const average = getLongRunAverage(regimens, total);
  if (average.intakeTowardTarget === total.intakeTowardTarget) {
    return null;
  }
  const { limit } = average;
  const limitStatusText = limit
    ? ` That is ${isOverLimit(average) ? 'over' : 'within'} ${describeLimit({ limit })}.`
    : '';
  return (
    <Banner
      tone="info"
      icon="calendar-range"
      title={`${formatIntakeAsEntered(average, regimens, locale)} a day on average`}
      message={`Your schedule varies, so this counts the days off too.${limitStatusText}`}
    />
  );
}

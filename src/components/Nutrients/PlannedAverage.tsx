import { useMemo, type ReactElement } from 'react';
import { isOverLimit } from '../../domain/nutrients/nutrientTotals';
import {
  getPlannedDailyAverage,
  isExcessAccepted,
} from '../../domain/safety/limitChecks';
import { PROJECTION_DAY_COUNT } from '../../domain/schedule/schedule';
import { describeLimit } from '../../helpers/limit.helper';
import { formatIntake } from '../../helpers/nutrient.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import {
  selectActiveSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectLimitContext } from '../../store/selectors/nutrientSelectors';
import type { NutrientReference } from '../../types/nutrient.type';
import { Banner } from '../Feedback/Banner';

/** Renders nothing when every source of the nutrient is daily. */
export function PlannedAverage({
  reference,
}: {
  reference: NutrientReference;
}): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const supplements = useAppSelector(selectActiveSupplements);
  const { acceptedTotals } = useAppSelector(selectLimitContext);
  const average = useMemo(
    () => getPlannedDailyAverage(supplements, reference, today),
    [supplements, reference, today],
  );
  if (!average) {
    return null;
  }
  const withinLimit = average.limit ? ' That is within the limit.' : '';
  const limitStatusText = isOverLimit(average)
    ? ` That is over ${describeLimit(average)}.`
    : withinLimit;
  return (
    <Banner
      tone={
        isOverLimit(average) && !isExcessAccepted(average, acceptedTotals)
          ? 'danger'
          : 'info'
      }
      icon="calendar-range"
      title={`${formatIntake(average, locale)} a day on average`}
      message={`Your schedule varies, so this is spread over the next ${PROJECTION_DAY_COUNT} days.${limitStatusText}`}
    />
  );
}

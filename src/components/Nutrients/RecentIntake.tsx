import { useMemo, type ReactElement } from 'react';
import { getRangeEndingOn } from '../../domain/common/localDate';
import {
  hasIntake,
  hasSeparateLimitIntake,
  isOverLimit,
} from '../../domain/nutrients/nutrientTotals';
import { formatDate } from '../../helpers/date.helper';
import { formatLimit } from '../../helpers/nutrient.helper';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectDailyTakenTotals } from '../../store/selectors/nutrientSelectors';
import type {
  NutrientReference,
  NutrientTotal,
} from '../../types/nutrient.type';
import type { DateRange } from '../../types/primitive.type';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Section } from '../Display/Section';
import { HistoryLoadState } from '../Feedback/HistoryLoadState';
import { Column, SpacedRow } from '../Layout/Flex';
import { IntakeChart } from './IntakeChart';

const DAY_COUNT = 14;

function describeDays(totals: readonly NutrientTotal[]): string {
  const overLimitDayCount = totals.filter(isOverLimit).length;
  return overLimitDayCount > 0
    ? `Over the limit on ${formatCount(overLimitDayCount, 'day')}`
    : `Taken on ${formatCount(totals.filter(hasIntake).length, 'day')}`;
}

function IntakeCard({
  reference,
  range,
}: {
  reference: NutrientReference;
  range: DateRange;
}): ReactElement {
  const locale = useLocale();
  const totals = useAppSelector(state =>
    selectDailyTakenTotals(state, reference.nutrient.id, range),
  );
  if (!totals.some(hasIntake)) {
    return (
      <Card>
        <Caption>None logged in these days.</Caption>
      </Card>
    );
  }
  const description = describeDays(totals);
  return (
    <Card>
      <Column>
        {reference.limit && (
          <Caption>Dashed line: {formatLimit(reference, locale)}</Caption>
        )}
        {totals.some(hasSeparateLimitIntake) && (
          <Caption>Bars show what counts toward it.</Caption>
        )}
        <IntakeChart
          totals={totals}
          limit={reference.limit}
          accessibilityLabel={`Chart of the last ${DAY_COUNT} days. ${description}.`}
        />
        <SpacedRow>
          <Caption>
            {formatDate(range.startDate, 'short', range.startDate)}
          </Caption>
          <Caption>Today</Caption>
        </SpacedRow>
        <Caption align="center">{description}</Caption>
      </Column>
    </Card>
  );
}

export function RecentIntake({
  reference,
}: {
  reference: NutrientReference;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const range = useMemo(() => getRangeEndingOn(today, DAY_COUNT), [today]);
  const load = useHistoryMonths(range);
  return (
    <Section title={`Taken in the last ${DAY_COUNT} days`}>
      {load.status === 'loaded' ? (
        <IntakeCard reference={reference} range={range} />
      ) : (
        <HistoryLoadState load={load} />
      )}
    </Section>
  );
}

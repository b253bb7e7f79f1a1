import { useMemo, type ReactElement } from 'react';
import { getRangeEndingOn, listDates } from '../../domain/common/localDate';
import { listDoses } from '../../domain/doses/doses';
import {
  filterDosesByBasis,
  getNutrientTotal,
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
import {
  selectAllSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectDoseLogLookup } from '../../store/selectors/doseSelectors';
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
  const supplements = useAppSelector(selectAllSupplements);
  const getDoseLogs = useAppSelector(selectDoseLogLookup);
  const totals = useMemo(
    () =>
      listDates(range).map(date =>
        getNutrientTotal(
          filterDosesByBasis(
            listDoses(supplements, date, getDoseLogs(date)),
            'taken',
          ),
          reference,
        ),
      ),
    [range, supplements, getDoseLogs, reference],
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
          <Caption>{description}</Caption>
          <Caption>Today</Caption>
        </SpacedRow>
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

import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import {
  FeatureList,
  type Feature,
} from '../../components/Display/FeatureList';
import { Section } from '../../components/Display/Section';
import { Field } from '../../components/Form/Field';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { RangeFields } from '../../components/Report/RangeFields';
import { ReportActions } from '../../components/Report/ReportActions';
import { getRangeEndingOn } from '../../domain/common/localDate';
import { findRangeError } from '../../forms/reportRange';
import { formatDateRange } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Option } from '../../types/option.type';

/** A number of days that end today, or a custom range. */
type Period = number | 'custom';

const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS: Option<Period>[] = [
  ...[7, DEFAULT_DAY_COUNT, 90].map(value => ({
    value,
    label: `${value} days`,
  })),
  { value: 'custom', label: 'Custom' },
];
const CONTENTS: Feature[] = [
  {
    icon: 'alert-octagon-outline',
    title: 'Anything over a limit',
    subtitle: 'First on the page',
  },
  {
    icon: 'pill',
    title: 'What you take',
    subtitle: 'Amounts, schedules and completion',
  },
  {
    icon: 'chart-box-outline',
    title: 'Nutrient totals',
    subtitle: 'Against your targets and upper limits',
  },
  {
    icon: 'account-outline',
    title: 'Age group, sex and life stage',
    subtitle: 'Your date of birth and notes are left out',
  },
];

export function ReportScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT);
  const [customRange, setCustomRange] = useState(
    getRangeEndingOn(today, DEFAULT_DAY_COUNT),
  );
  const range =
    period === 'custom' ? customRange : getRangeEndingOn(today, period);
  const rangeError = findRangeError(range, today);

  return (
    <ScrollScreen
      header={<StackHeader title="Report for your doctor" />}
      footer={
        <ReportActions range={range} isDisabled={rangeError !== undefined} />
      }
    >
      <Field
        label="Period"
        hint={period === 'custom' ? undefined : formatDateRange(range)}
      >
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </Field>
      {period === 'custom' && (
        <RangeFields
          range={range}
          today={today}
          error={rangeError}
          onChange={setCustomRange}
        />
      )}
      <Section title="What it shows">
        <FeatureList features={CONTENTS} />
      </Section>
    </ScrollScreen>
  );
}

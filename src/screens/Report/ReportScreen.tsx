import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import {
  FeatureList,
  type Feature,
} from '../../components/Display/FeatureList';
import { Section } from '../../components/Display/Section';
import { Banner } from '../../components/Feedback/Banner';
import { TaskProgress } from '../../components/Feedback/TaskProgress';
import { Field } from '../../components/Form/Field';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { RangeFields } from '../../components/Report/RangeFields';
import { getRangeEndingOn } from '../../domain/common/localDate';
import { findRangeError } from '../../forms/reportRange';
import { formatDateRange } from '../../helpers/date.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useTask } from '../../hooks/common/useTask';
import { selectToday } from '../../store/selectors/baseSelectors';
import { generateReport } from '../../store/thunks/reportThunks';
import type { ScreenProps } from '../../types/navigation.type';
import type { Option } from '../../types/option.type';

/** A number of days that end today, or a range of the user's own. */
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

export function ReportScreen({
  navigation,
}: ScreenProps<'Report'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const task = useTask();
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT);
  const [customRange, setCustomRange] = useState(
    getRangeEndingOn(today, DEFAULT_DAY_COUNT),
  );
  const range =
    period === 'custom' ? customRange : getRangeEndingOn(today, period);
  const rangeError = findRangeError(range, today);

  const createReport = (): Promise<void> =>
    task.runOperation(async onProgress => {
      const file = await dispatch(generateReport(range, onProgress));
      if (navigation.isFocused()) {
        navigation.navigate('ReportPreview', { file });
      }
    });
  return (
    <ScrollScreen
      header={<StackHeader title="Report for your doctor" />}
      footer={
        <>
          {task.status === 'running' && (
            <TaskProgress
              label="Making your report…"
              progress={task.progress}
            />
          )}
          {task.status === 'failed' && (
            <Banner
              tone="danger"
              title="The report couldn’t be made"
              message="Check that this phone has some free space."
            />
          )}
          <Button
            label={task.status === 'failed' ? 'Try again' : 'Create PDF'}
            isBusy={task.status === 'running'}
            isDisabled={rangeError !== undefined}
            onPress={createReport}
          />
        </>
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

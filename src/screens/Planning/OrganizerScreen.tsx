import { useMemo, useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import { ShareButton } from '../../components/Controls/ShareButton';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { TripFooter } from '../../components/Organizer/TripFooter';
import { TripView } from '../../components/Organizer/TripView';
import { WeekView } from '../../components/Organizer/WeekView';
import { getLaterDate } from '../../domain/common/localDate';
import {
  buildWeekPlan,
  getNextWeekStart,
  isWeekPlanEmpty,
} from '../../domain/planning/weekPlan';
import {
  renderTripHtml,
  renderWeekHtml,
} from '../../export/organizer/organizerHtml';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useServices } from '../../hooks/app/useServices';
import { useTrip } from '../../hooks/planning/useTrip';
import { selectPlanSource } from '../../store/selectors/planningSelectors';

const MODE_OPTIONS = [
  { value: 'week', label: 'Fill a week' },
  { value: 'trip', label: 'Pack for a trip' },
] as const;

export function OrganizerScreen(): ReactElement {
  const { pdfGenerator, shareSheet } = useServices();
  const locale = useLocale();
  const source = useAppSelector(selectPlanSource);
  const { today } = source;
  const [mode, setMode] = useState<'week' | 'trip'>('week');
  const [weekStartDate, setWeekStartDate] = useState(
    getNextWeekStart(today, locale.firstWeekday),
  );
  const weekPlan = useMemo(
    () => buildWeekPlan(source, getLaterDate(weekStartDate, source.today)),
    [source, weekStartDate],
  );
  const trip = useTrip(source);
  const isWeek = mode === 'week';
  const isEmpty = isWeek ? isWeekPlanEmpty(weekPlan) : trip.items.length === 0;

  const sharePlan = async (): Promise<void> => {
    const format = { today, locale };
    const { range } = isWeek ? weekPlan : trip.plan;
    const file = await pdfGenerator.generatePdf({
      html: isWeek
        ? renderWeekHtml(weekPlan, format)
        : renderTripHtml(trip.plan, format),
      fileName: `Vitasprig-${mode}-${range.startDate}.pdf`,
      paperSize: locale.paperSize,
    });
    await shareSheet.shareFile(file);
  };

  return (
    <ScrollScreen
      header={
        <StackHeader
          title="Organizer"
          action={
            <ShareButton
              accessibilityLabel="Share or print"
              isDisabled={isEmpty}
              onShare={sharePlan}
            />
          }
        />
      }
      footer={
        !isWeek && !isEmpty && <TripFooter plan={trip.plan} today={today} />
      }
    >
      <SegmentedControl
        label="Organizer"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {isWeek ? (
        <WeekView
          plan={weekPlan}
          today={today}
          onChangeStartDate={setWeekStartDate}
        />
      ) : (
        <TripView trip={trip} today={today} />
      )}
    </ScrollScreen>
  );
}

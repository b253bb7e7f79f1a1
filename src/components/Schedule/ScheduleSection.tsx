import { useState, type ReactElement } from 'react';
import { isPausedOnDate } from '../../domain/schedule/pauses';
import { getCyclePosition } from '../../domain/schedule/schedule';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatDateInSentence, formatTime } from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import { joinDetails } from '../../helpers/text.helper';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppSelector, useAppStore } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectResumeFindings } from '../../store/selectors/safetySelectors';
import {
  setSupplementReminders,
  setSupplementStatus,
} from '../../store/thunks/supplementThunks';
import type { SafetyFinding } from '../../types/finding.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { Supplement, SupplementStatus } from '../../types/supplement.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { ResumeSheet } from '../Safety/ResumeSheet';

function describePeriod(schedule: Schedule, today: LocalDate): string {
  const { startDate, endDate } = schedule;
  const position = getCyclePosition(schedule, today);
  const start = `${startDate > today ? 'Starts' : 'Since'} ${formatDateInSentence(startDate, today)}`;
  return joinDetails([
    position &&
      `Day ${position.dayOfPhase} of ${position.phaseDayCount} ${position.phase}`,
    start,
    endDate &&
      `${endDate < today ? 'Ended' : 'Ends'} ${formatDateInSentence(endDate, today)}`,
  ]);
}

export function ScheduleSection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const { dispatch, getState } = useAppStore();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const areRemindersEnabled = useAppSelector(
    state => state.profile?.remindersOn,
  );
  const { schedule, servingUnitLabel } = getLatestRevision(supplement);
  const isPaused = isPausedOnDate(supplement, today);
  const [resumeFindings, setResumeFindings] = useState<SafetyFinding[]>([]);
  const setStatus = (status: SupplementStatus): void => {
    setResumeFindings([]);
    dispatch(setSupplementStatus(supplement.id, status)).catch(
      showChangeFailedToast,
    );
  };
  const requestResume = (): void => {
    const findings = selectResumeFindings(getState(), supplement.id);
    if (findings.length > 0) {
      setResumeFindings(findings);
    } else {
      setStatus('active');
    }
  };
  const statusAction = isPaused
    ? { label: 'Resume', onPress: requestResume }
    : { label: 'Pause', onPress: () => setStatus('paused') };
  return (
    <Section title="Schedule" action={statusAction}>
      {isPaused && (
        <Banner
          tone="neutral"
          icon="pause"
          title="Paused"
          message="Nothing is due and your streak is safe until you resume."
        />
      )}
      <CardList>
        <ListRow
          leading={<IconTile icon="calendar-sync-outline" />}
          title={formatSchedulePattern(schedule, locale)}
          subtitle={
            schedule
              ? describePeriod(schedule, today)
              : 'Log it from Today whenever you take it'
          }
        />
        {schedule?.doseSlots.map(({ id, time, units, withFood }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="clock-outline" />}
            title={joinDetails([
              formatTime(time, locale),
              formatUnits(units, servingUnitLabel, locale),
            ])}
            subtitle={withFood && 'With food'}
          />
        ))}
        {schedule && (
          <ToggleRow
            leading={<IconTile icon="bell-outline" />}
            title="Remind me"
            subtitle={
              areRemindersEnabled
                ? undefined
                : 'All reminders are off in Settings'
            }
            isOn={supplement.remindersOn}
            onChange={isOn =>
              dispatch(setSupplementReminders(supplement.id, isOn))
            }
          />
        )}
      </CardList>
      {resumeFindings.length > 0 && (
        <ResumeSheet
          supplement={supplement}
          findings={resumeFindings}
          onResume={() => setStatus('active')}
          onClose={() => setResumeFindings([])}
        />
      )}
    </Section>
  );
}

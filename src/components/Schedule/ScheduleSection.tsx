import { useState, type ReactElement } from 'react';
import { isPausedOnDate } from '../../domain/schedule/pauses';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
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
import type { Supplement } from '../../types/supplement.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { PauseNotices } from '../Pause/PauseNotices';
import { PauseSheet } from '../Pause/PauseSheet';
import { ResumeSheet } from '../Safety/ResumeSheet';
import { ScheduleRows } from './ScheduleRows';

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
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const resumeSupplement = (): void => {
    setResumeFindings([]);
    dispatch(setSupplementStatus(supplement.id, 'active')).catch(
      showChangeFailedToast,
    );
  };
  const requestResume = (): void => {
    const findings = selectResumeFindings(getState(), supplement.id);
    if (findings.length > 0) {
      setResumeFindings(findings);
    } else {
      resumeSupplement();
    }
  };
  const statusAction = isPaused
    ? { label: 'Resume', onPress: requestResume }
    : { label: 'Pause', onPress: () => setIsPauseSheetOpen(true) };
  return (
    <Section title="Schedule" action={statusAction}>
      <PauseNotices supplement={supplement} today={today} />
      {isPauseSheetOpen && (
        <PauseSheet
          supplement={supplement}
          onClose={() => setIsPauseSheetOpen(false)}
        />
      )}
      <CardList>
        {schedule ? (
          <ScheduleRows
            schedule={schedule}
            unitLabel={servingUnitLabel}
            today={today}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-sync-outline" />}
            title={formatSchedulePattern(schedule, locale)}
            subtitle="Log it from Today whenever you take it"
          />
        )}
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
          onResume={resumeSupplement}
          onClose={() => setResumeFindings([])}
        />
      )}
    </Section>
  );
}

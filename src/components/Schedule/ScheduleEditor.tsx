import { memo, type ReactElement } from 'react';
import type { EditorForm } from '../../forms/editorForm';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { usePhases } from '../../hooks/editor/usePhases';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { FieldRow } from '../Form/FieldRow';
import { EndField } from './EndField';
import { PastDatesNotice } from './PastDatesNotice';
import { AddPhaseRow, PhaseEditor } from './PhaseEditor';
import { PhaseFields } from './PhaseFields';
import { SchedulePreview } from './SchedulePreview';
import { StartField } from './StartField';
import { SuccessorNotice } from './SuccessorNotice';

interface ScheduleEditorProps {
  form: EditorForm;
  /** Undefined for a new supplement. */
  supplement: Supplement | undefined;
}

export const ScheduleEditor = memo(function ScheduleEditor({
  form,
  supplement,
}: ScheduleEditorProps): ReactElement {
  const { control } = form;
  const today = useAppSelector(selectToday);
  const phases = usePhases(form, today);
  const { values, schedule, phaseCount } = phases;
  const { startDate, endDate } = schedule ?? values;

  return (
    <>
      {phaseCount > 1 ? (
        <PhaseEditor control={control} phases={phases} today={today} />
      ) : (
        <PhaseFields
          isOnlyPhase
          control={control}
          phaseIndex={0}
          preview={
            schedule && <SchedulePreview schedule={schedule} today={today} />
          }
        />
      )}
      {values.type !== 'asNeeded' && (
        <>
          {phaseCount === 1 && (
            <CardList>
              <AddPhaseRow onPress={phases.addPhase} />
            </CardList>
          )}
          <FieldRow>
            <StartField
              control={control}
              supplementId={supplement?.id}
              today={today}
            />
            <EndField
              control={control}
              dates={{ startDate, endDate }}
              today={today}
            />
          </FieldRow>
          <PastDatesNotice
            supplement={supplement}
            startDate={startDate}
            endDate={endDate}
          />
          {supplement && (
            <SuccessorNotice
              supplementId={supplement.id}
              hasEnd={endDate !== null || values.weekCount !== null}
              today={today}
            />
          )}
        </>
      )}
    </>
  );
});

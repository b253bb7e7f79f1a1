import type { ReactElement } from 'react';
import { getDefaultDoseUnits } from '../../domain/schedule/phases';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import { formatRelativeDate } from '../../helpers/date.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { DoseEntryForm } from './DoseEntryForm';
import { SupplementHeading } from './SupplementHeading';

interface ExtraDoseFormProps {
  supplement: Supplement;
  plannedDate: LocalDate;
  onClose: () => void;
}

/** The content of a sheet that logs an extra or as-needed dose. */
export function ExtraDoseForm({
  supplement,
  plannedDate,
  onClose,
}: ExtraDoseFormProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { takeExtraDose } = useDoseActions();
  const revision = getRevisionOnDate(supplement, plannedDate);
  const units = getDefaultDoseUnits(revision, plannedDate);
  return (
    <>
      <SupplementHeading
        supplement={supplement}
        form={revision.form}
        subtitle={joinDetails([
          revision.schedule ? 'Extra dose' : 'As needed',
          formatRelativeDate(plannedDate, today),
        ])}
      />
      <DoseEntryForm
        plannedDate={plannedDate}
        portion={{ supplement, revision, units }}
        onSubmit={entry => {
          onClose();
          takeExtraDose(supplement.id, entry);
        }}
      />
    </>
  );
}

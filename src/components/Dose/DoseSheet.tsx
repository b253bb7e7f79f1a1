import { useState, type ReactElement } from 'react';
import { formatRelativeDate, formatTime } from '../../helpers/date.helper';
import { formatDoseTime } from '../../helpers/dose.helper';
import { formatUnits } from '../../helpers/number.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectDoses } from '../../store/selectors/doseSelectors';
import type { Dose } from '../../types/history.type';
import { Sheet } from '../Sheet/Sheet';
import { DoseButton } from './DoseButton';
import { DoseEntryForm } from './DoseEntryForm';
import { DoseMenu } from './DoseMenu';
import { SupplementHeading } from './SupplementHeading';

/** Follows the store's current version of `openedDose`, which keeps its date past midnight. */
export function DoseSheet({
  openedDose,
  onClose,
}: {
  openedDose: Dose;
  onClose: () => void;
}): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const { saveDose } = useDoseActions();
  const [isEditing, setIsEditing] = useState(false);
  const { plannedDate } = openedDose;
  const dose =
    useAppSelector(state =>
      selectDoses(state, plannedDate).find(({ id }) => id === openedDose.id),
    ) ?? openedDose;

  const { supplement, revision } = dose;
  const subtitle = joinDetails([
    plannedDate !== today && formatRelativeDate(plannedDate, today),
    dose.status === 'skipped' && 'Skipped',
    dose.status === 'taken'
      ? formatDoseTime(dose, locale)
      : `Planned for ${formatTime(dose.time, locale)}`,
    formatUnits(dose.units, revision.servingUnitLabel, locale),
  ]);
  return (
    <Sheet
      accessibilityLabel={supplement.name}
      footer={
        isEditing ? undefined : <DoseButton dose={dose} onClose={onClose} />
      }
      onClose={onClose}
    >
      <SupplementHeading
        supplement={supplement}
        form={revision.form}
        subtitle={subtitle}
      />
      {isEditing ? (
        <DoseEntryForm
          plannedDate={plannedDate}
          dose={dose}
          portion={dose}
          onSubmit={entry => {
            onClose();
            saveDose(dose, entry);
          }}
        />
      ) : (
        <DoseMenu
          dose={dose}
          onEdit={() => setIsEditing(true)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

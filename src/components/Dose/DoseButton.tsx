import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Dose } from '../../types/history.type';
import { Button } from '../Controls/Button';

/** The main action of the dose sheet: logs the dose, or deletes its log. */
export function DoseButton({
  dose,
  onClose,
}: {
  dose: Dose;
  onClose: () => void;
}): ReactElement {
  const { saveDose, deleteLog } = useDoseActions();
  const isToday = useAppSelector(selectToday) === dose.plannedDate;
  const { doseLog } = dose;
  return doseLog ? (
    <Button
      variant={isToday ? 'primary' : 'dangerText'}
      label={isToday ? 'Undo' : 'Delete this log'}
      onPress={() => {
        onClose();
        deleteLog(doseLog);
      }}
    />
  ) : (
    <Button
      label={isToday ? 'Take now' : 'Mark as taken'}
      onPress={() => {
        onClose();
        saveDose(dose, { status: 'taken' });
      }}
    />
  );
}

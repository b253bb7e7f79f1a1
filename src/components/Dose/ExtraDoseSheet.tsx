import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { Sheet } from '../Sheet/Sheet';
import { ExtraDoseForm } from './ExtraDoseForm';

/** Logs a dose on the date on which the sheet opened, also if midnight passes meanwhile. */
export function ExtraDoseSheet({
  supplement,
  onClose,
}: {
  supplement: Supplement;
  onClose: () => void;
}): ReactElement {
  const [plannedDate] = useState(useAppSelector(selectToday));
  return (
    <Sheet accessibilityLabel={supplement.name} onClose={onClose}>
      <ExtraDoseForm
        supplement={supplement}
        plannedDate={plannedDate}
        onClose={onClose}
      />
    </Sheet>
  );
}

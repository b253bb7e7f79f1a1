import { useState, type ReactElement } from 'react';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import { sortByName } from '../../helpers/supplement.helper';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { AppText } from '../Display/AppText';
import { DividedList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { ExtraDoseForm } from '../Dose/ExtraDoseForm';
import { Sheet } from '../Sheet/Sheet';

interface AddDoseSheetProps {
  date: LocalDate;
  supplements: readonly Supplement[];
  onClose: () => void;
}

/** Asks which supplement was taken on `date`, then for the time and amount. */
export function AddDoseSheet({
  date,
  supplements,
  onClose,
}: AddDoseSheetProps): ReactElement {
  const [chosenSupplement, setChosenSupplement] = useState<Supplement | null>(
    null,
  );
  return (
    <Sheet accessibilityLabel="Add an extra dose" onClose={onClose}>
      {chosenSupplement ? (
        <ExtraDoseForm
          supplement={chosenSupplement}
          plannedDate={date}
          onClose={onClose}
        />
      ) : (
        <>
          <AppText role="heading" variant="section">
            What did you take?
          </AppText>
          <DividedList>
            {sortByName(supplements).map(supplement => (
              <ListRow
                key={supplement.id}
                leading={
                  <SupplementAvatar
                    form={getRevisionOnDate(supplement, date).form}
                    tint={supplement.tint}
                  />
                }
                title={supplement.name}
                onPress={() => setChosenSupplement(supplement)}
              />
            ))}
          </DividedList>
        </>
      )}
    </Sheet>
  );
}

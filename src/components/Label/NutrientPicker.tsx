import { xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../helpers/text.helper';
import { Button } from '../Controls/Button';
import { CheckMark } from '../Display/CheckMark';
import { TitledSheet } from '../Sheet/TitledSheet';
import { NutrientSearchList } from './NutrientSearchList';

interface NutrientPickerProps {
  excludedIds: readonly string[];
  /** Receives the ids in the order of selection, also when the sheet is dismissed. */
  onClose: (nutrientIds: string[]) => void;
}

export function NutrientPicker({
  excludedIds,
  onClose,
}: NutrientPickerProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const closePicker = (): void => onClose(selectedIds);
  const hasSelection = selectedIds.length > 0;
  return (
    <TitledSheet
      title="Add nutrients"
      isFullHeight
      onClose={closePicker}
      footer={
        <Button
          variant={hasSelection ? 'primary' : 'tonal'}
          label={
            hasSelection
              ? `Add ${formatCount(selectedIds.length, 'nutrient')}`
              : 'Cancel'
          }
          onPress={closePicker}
        />
      }
    >
      <NutrientSearchList
        excludedIds={excludedIds}
        getRowProps={id => ({
          role: 'checkbox',
          'aria-checked': selectedIds.includes(id),
          trailing: <CheckMark isChecked={selectedIds.includes(id)} />,
          onPress: () => setSelectedIds(ids => xor(ids, [id])),
        })}
      />
    </TitledSheet>
  );
}

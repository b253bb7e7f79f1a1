import { useState, type ReactElement } from 'react';
import { listAmountUnits } from '../../domain/nutrients/nutrientIntake';
import { formatAmountUnit } from '../../helpers/number.helper';
import type { Nutrient } from '../../types/nutrient.type';
import type { AmountUnit } from '../../types/supplement.type';
import { DividedList } from '../Display/Card';
import { CheckMark } from '../Display/CheckMark';
import { ListRow } from '../Display/ListRow';
import { PickerField } from '../Form/PickerField';
import { TitledSheet } from '../Sheet/TitledSheet';

const UNIT_DESCRIPTIONS: Record<AmountUnit, string> = {
  IU: 'International units',
  mcg: 'Micrograms, also printed as µg',
  mg: 'Milligrams',
  g: 'Grams',
  mcgDFE: 'Choose this when the label says DFE',
};

interface UnitFieldProps {
  nutrient: Nutrient;
  value: AmountUnit;
  onChange: (unit: AmountUnit) => void;
}

export function UnitField({
  nutrient,
  value,
  onChange,
}: UnitFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = `${nutrient.name} unit`;
  const selectUnit = (unit: AmountUnit): void => {
    setIsOpen(false);
    onChange(unit);
  };
  return (
    <>
      <PickerField
        label={label}
        isLabelHidden
        text={value === 'mcgDFE' ? 'DFE' : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TitledSheet title={label} onClose={() => setIsOpen(false)}>
          <DividedList>
            {listAmountUnits(nutrient).map(unit => (
              <ListRow
                key={unit}
                role="radio"
                aria-checked={unit === value}
                title={
                  nutrient.id === 'folate' && unit !== 'mcgDFE'
                    ? `${unit} of folic acid`
                    : formatAmountUnit(unit)
                }
                subtitle={UNIT_DESCRIPTIONS[unit]}
                trailing={<CheckMark isChecked={unit === value} />}
                onPress={() => selectUnit(unit)}
              />
            ))}
          </DividedList>
        </TitledSheet>
      )}
    </>
  );
}

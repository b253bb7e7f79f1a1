import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { pluralizeUnitLabel } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { ServingUnitLabel } from '../../types/supplement.type';
import { FieldRow } from '../Form/FieldRow';
import { TextField } from '../Form/TextField';

interface PackFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  unitsName: FieldPath<Values>;
  priceName: FieldPath<Values>;
  unitLabel: ServingUnitLabel;
}

export function PackFields<Values extends FieldValues, Output>({
  control,
  unitsName,
  priceName,
  unitLabel,
}: PackFieldsProps<Values, Output>): ReactElement {
  const { currencyCode } = useLocale();
  const units = useController({ control, name: unitsName });
  const price = useController({
    control,
    name: priceName,
    rules: { deps: unitsName },
  });
  const fields = [
    {
      ...units,
      label: 'A full pack has',
      suffix: pluralizeUnitLabel(unitLabel),
    },
    { ...price, label: 'Price of a pack', suffix: currencyCode },
  ];
  return (
    <FieldRow>
      {fields.map(({ field, fieldState, label, suffix }) => (
        <TextField
          key={label}
          label={label}
          placeholder="Optional"
          inputMode="decimal"
          value={field.value}
          suffix={field.value === '' ? undefined : suffix}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      ))}
    </FieldRow>
  );
}

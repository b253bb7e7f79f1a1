import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import {
  suggestMedicineTime,
  type MedicineValues,
} from '../../forms/medicineForm';
import { MAX_MEDICINE_TIME_COUNT } from '../../types/medicine.type';
import { IconButton } from '../Controls/IconButton';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Section } from '../Display/Section';
import { TimeField } from '../Form/TimeField';

export function MedicineTimes({
  control,
  isCovered,
}: {
  control: Control<MedicineValues>;
  /** False when the safety check does not cover the medicine. */
  isCovered: boolean;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const rows = useWatch({ control, name: 'times' });
  const addAction = {
    label: 'Add a time',
    onPress: () => append({ time: suggestMedicineTime(rows) }),
  };
  return (
    <Section
      title="Usual times"
      action={fields.length < MAX_MEDICINE_TIME_COUNT ? addAction : undefined}
    >
      <Card>
        {fields.map(({ id }, index) => (
          <TimeField
            key={id}
            control={control}
            name={`times.${index}.time`}
            dependentName="times"
            isLabelHidden
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                accessibilityLabel={`Remove time ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        <Caption>
          Optional.{' '}
          {isCovered
            ? 'Times show whether a supplement comes too close.'
            : 'Times go in your report.'}{' '}
          Medicines get no reminders and aren’t logged.
        </Caption>
      </Card>
    </Section>
  );
}

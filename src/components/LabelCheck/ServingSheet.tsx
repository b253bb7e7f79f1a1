import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { createResolver } from '../../forms/formResolver';
import { toFieldText } from '../../forms/numberFields';
import { createServingSchema } from '../../forms/servingForm';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LabelServing, ServingBasisAnswer } from '../../types/label.type';
import { SERVING_UNIT_LABELS } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { ChipGroup } from '../Controls/ChipGroup';
import { Field } from '../Form/Field';
import { StepperField } from '../Form/StepperField';
import { TitledSheet } from '../Sheet/TitledSheet';

const UNIT_OPTIONS = SERVING_UNIT_LABELS.map(value => ({
  value,
  label: formatUnitFieldLabel(value),
}));

interface ServingSheetProps {
  serving: LabelServing;
  onSubmit: (serving: ServingBasisAnswer) => void;
  onClose: () => void;
}

/** Enters or corrects a label's serving. It closes itself after `onSubmit`. */
export function ServingSheet({
  serving,
  onSubmit,
  onClose,
}: ServingSheetProps): ReactElement {
  const locale = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(createServingSchema(locale)),
    defaultValues: {
      servingSize: toFieldText(serving.servingSize, locale),
      servingUnitLabel: serving.servingUnitLabel,
    },
  });
  const unit = useController({ control, name: 'servingUnitLabel' });
  const submitServing = handleSubmit(enteredServing => {
    onSubmit(enteredServing);
    onClose();
  });
  return (
    <TitledSheet title="One serving" onClose={onClose}>
      <StepperField
        control={control}
        name="servingSize"
        label="Serving size"
        hint="As on the label. Your own dose comes next."
      />
      <Field label="Counted in" error={unit.fieldState.error?.message}>
        <ChipGroup
          label="Counted in"
          options={UNIT_OPTIONS}
          value={unit.field.value}
          onChange={unit.field.onChange}
        />
      </Field>
      <Button label="Done" onPress={submitServing} />
    </TitledSheet>
  );
}

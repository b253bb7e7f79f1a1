import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { UNIT_LABELS_BY_FORM } from '../../constants/doseForms';
import type { EditorControl } from '../../forms/editorForm';
import type { EditorValues } from '../../forms/editorValues';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { pluralizeUnitLabel } from '../../helpers/number.helper';
import { capitalizeText } from '../../helpers/text.helper';
import {
  DOSE_FORMS,
  type DoseForm,
  type ServingUnitLabel,
} from '../../types/supplement.type';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { ChipGroup } from '../ChipGroup';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { FieldRow } from '../Form/FieldRow';
import { OptionTile } from '../Form/OptionTile';
import { Row } from '../Layout/Flex';

interface ProductFieldsProps {
  control: EditorControl;
  /** Null for a new supplement. */
  savedValues: EditorValues | null;
}

/** The form, the unit, and the two quantities that are counted in that unit. */
export function ProductFields({
  control,
  savedValues,
}: ProductFieldsProps): ReactElement {
  const { field: formField } = useController({ control, name: 'content.form' });
  const { field: unitField } = useController({
    control,
    name: 'content.servingUnitLabel',
  });
  const { field: stockField } = useController({ control, name: 'stockUnits' });
  const [tint, servingSize] = useWatch({
    control,
    name: ['tint', 'content.servingSize'],
  });
  const unitLabels = UNIT_LABELS_BY_FORM[formField.value];
  const pluralUnit = pluralizeUnitLabel(unitField.value);
  const countedUnit = savedValues?.stockUnits
    ? savedValues.content.servingUnitLabel
    : null;

  const changeUnit = (unit: ServingUnitLabel): void => {
    // A saved count means nothing in another unit.
    if (countedUnit && unit !== unitField.value) {
      stockField.onChange(unit === countedUnit ? savedValues?.stockUnits : '');
    }
    unitField.onChange(unit);
  };
  const changeForm = (form: DoseForm): void => {
    formField.onChange(form);
    if (!UNIT_LABELS_BY_FORM[form].includes(unitField.value)) {
      changeUnit(UNIT_LABELS_BY_FORM[form][0]);
    }
  };
  return (
    <>
      <Field label="Form">
        <Row role="radiogroup" aria-label="Form" wraps gap="xs">
          {DOSE_FORMS.map(form => (
            <OptionTile
              key={form}
              layout="row"
              label={capitalizeText(form)}
              illustration={
                <DoseFormArtwork form={form} tint={tint} size={26} />
              }
              isSelected={form === formField.value}
              onPress={() => changeForm(form)}
            />
          ))}
        </Row>
      </Field>
      {unitLabels.length > 1 && (
        <Field label="Counted in">
          <ChipGroup
            label="Counted in"
            options={unitLabels.map(value => ({
              value,
              label: formatUnitFieldLabel(value),
            }))}
            value={unitField.value}
            onChange={changeUnit}
          />
        </Field>
      )}
      <FieldRow>
        <ControlledTextField
          control={control}
          name="content.servingSize"
          label="Serving size"
          inputMode="decimal"
          suffix={servingSize === '1' ? unitField.value : pluralUnit}
        />
        <ControlledTextField
          control={control}
          name="stockUnits"
          label="In stock"
          placeholder="Optional"
          inputMode="decimal"
          suffix={stockField.value === '' ? undefined : pluralUnit}
          hint={
            countedUnit && countedUnit !== unitField.value
              ? `Count it again, in ${pluralUnit}.`
              : undefined
          }
        />
      </FieldRow>
    </>
  );
}

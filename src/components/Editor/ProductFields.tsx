import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { UNIT_LABELS_BY_FORM } from '../../constants/doseForms';
import { needsRecount, type EditorControl } from '../../forms/editorForm';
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
import { ChipGroup } from '../Controls/ChipGroup';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { FieldRow } from '../Form/FieldRow';
import { OptionTile } from '../Form/OptionTile';
import { Row } from '../Layout/Flex';

interface ProductFieldsProps {
  control: EditorControl;
  /** Null for a new supplement. */
  savedValues: EditorValues | null;
  onUnitChange: (unit: ServingUnitLabel) => void;
}

/** The form, the unit, and the two quantities that are counted in that unit. */
export function ProductFields({
  control,
  savedValues,
  onUnitChange,
}: ProductFieldsProps): ReactElement {
  const { field: formField } = useController({ control, name: 'content.form' });
  const [tint, unit, servingSize, stockUnits] = useWatch({
    control,
    name: [
      'tint',
      'content.servingUnitLabel',
      'content.servingSize',
      'stockUnits',
    ],
  });
  const unitLabels = UNIT_LABELS_BY_FORM[formField.value];
  const unitName = formatUnitFieldLabel(unit).toLowerCase();
  const isRecountNeeded = needsRecount(unit, savedValues);

  const changeForm = (form: DoseForm): void => {
    formField.onChange(form);
    if (!UNIT_LABELS_BY_FORM[form].includes(unit)) {
      onUnitChange(UNIT_LABELS_BY_FORM[form][0]);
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
            value={unit}
            onChange={onUnitChange}
          />
        </Field>
      )}
      <FieldRow>
        <ControlledTextField
          control={control}
          name="content.servingSize"
          label="Serving size"
          inputMode="decimal"
          suffix={servingSize === '1' ? unit : pluralizeUnitLabel(unit)}
          hint={
            servingSize === '' ? `As on the label, in ${unitName}.` : undefined
          }
        />
        <ControlledTextField
          control={control}
          name="stockUnits"
          label="In stock"
          placeholder={isRecountNeeded ? undefined : 'Optional'}
          inputMode="decimal"
          suffix={stockUnits === '' ? undefined : pluralizeUnitLabel(unit)}
          hint={isRecountNeeded ? `Count it again, in ${unitName}.` : undefined}
        />
      </FieldRow>
    </>
  );
}

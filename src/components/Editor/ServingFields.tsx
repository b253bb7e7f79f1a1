import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { UNIT_LABELS_BY_FORM } from '../../constants/doseForms';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { pluralizeUnitLabel } from '../../helpers/number.helper';
import { capitalizeText } from '../../helpers/text.helper';
import type { Editor } from '../../hooks/editor/useEditorForm';
import { DOSE_FORMS, type DoseForm } from '../../types/supplement.type';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { ChipGroup } from '../Controls/ChipGroup';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { OptionTile } from '../Form/OptionTile';
import { Row } from '../Layout/Flex';

/** The dose form, the unit, and the serving size in that unit. */
export function ServingFields({ editor }: { editor: Editor }): ReactElement {
  const { changeUnit, updateDefaultDoses } = editor;
  const { control } = editor.form;
  const { field: formField } = useController({ control, name: 'content.form' });
  const [tint, unit, servingSize] = useWatch({
    control,
    name: ['tint', 'content.servingUnitLabel', 'content.servingSize'],
  });
  const unitLabels = UNIT_LABELS_BY_FORM[formField.value];

  const changeForm = (form: DoseForm): void => {
    formField.onChange(form);
    if (!UNIT_LABELS_BY_FORM[form].includes(unit)) {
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
            value={unit}
            onChange={changeUnit}
          />
        </Field>
      )}
      <ControlledTextField
        control={control}
        name="content.servingSize"
        label="Serving size"
        placeholder="As on the label"
        inputMode="decimal"
        suffix={servingSize === '1' ? unit : pluralizeUnitLabel(unit)}
        onChangeText={updateDefaultDoses}
      />
    </>
  );
}

import type { FieldPathByValue } from 'react-hook-form';
import type { LabelRows } from '../helpers/label.helper';
import type { LocaleSettings } from '../types/services.type';
import type { ServingUnitLabel } from '../types/supplement.type';
import type { EditorForm } from './editorForm';
import type { EditorValues } from './editorValues';
import { createAmountSchema, toFieldText } from './numberFields';
import { listSlotFields } from './phaseValues';
import { getQuantitiesInUnit } from './unitChange';

/** The edits that change several of the editor's fields together. */
export interface EditorActions {
  changeUnit: (unit: ServingUnitLabel) => void;
  /** Copies a valid serving size to each dose that the user has not set. */
  updateDefaultDoses: (servingSizeText: string) => void;
  /** Copies the amounts and units of `label`, whose rows are those of the form. */
  setLabelAmounts: (label: LabelRows) => void;
  setPackSize: (unitsText: string) => void;
}

export function createEditorActions(
  form: EditorForm,
  savedValues: EditorValues | null,
  locale: LocaleSettings,
): EditorActions {
  /** Revalidates only a field that shows an error, so that a correction clears it. */
  const setFieldText = (
    name: FieldPathByValue<EditorValues, string>,
    text: string,
  ): void =>
    form.setValue(name, text, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });

  const changeUnit = (unit: ServingUnitLabel): void => {
    const values = form.getValues();
    if (unit === values.content.servingUnitLabel) {
      return;
    }
    const quantities = getQuantitiesInUnit(values, unit, savedValues);
    setFieldText('content.servingUnitLabel', unit);
    setFieldText('content.servingSize', quantities.servingSize);
    setFieldText('stockUnits', quantities.stockUnits);
    setFieldText('pack.units', quantities.packUnits);
    listSlotFields(values.content.schedule).forEach(({ unitsName }, index) =>
      setFieldText(unitsName, quantities.doseUnits[index] ?? ''),
    );
  };

  const updateDefaultDoses = (servingSizeText: string): void => {
    if (!createAmountSchema(locale).safeParse(servingSizeText).success) {
      return;
    }
    for (const { slot, unitsName } of listSlotFields(
      form.getValues('content.schedule'),
    )) {
      if (slot.isDefaultDose) {
        setFieldText(unitsName, servingSizeText);
      }
    }
  };

  const setLabelAmounts = (label: LabelRows): void => {
    for (const listName of ['nutrients', 'otherIngredients'] as const) {
      label[listName].forEach(({ amount, unit }, index) => {
        form.setValue(`content.${listName}.${index}.unit`, unit);
        setFieldText(
          `content.${listName}.${index}.amount`,
          toFieldText(amount, locale),
        );
      });
    }
  };

  const setPackSize = (unitsText: string): void => {
    setFieldText('stockUnits', unitsText);
    setFieldText('pack.units', unitsText);
  };

  return { changeUnit, updateDefaultDoses, setLabelAmounts, setPackSize };
}

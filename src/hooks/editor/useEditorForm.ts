import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type FieldPathByValue } from 'react-hook-form';
import { z } from 'zod';
import { createEditorSchema, type EditorForm } from '../../forms/editorForm';
import {
  getCatalogValues,
  getCustomValues,
  getParsedLabelValues,
  getProductValues,
  getSupplementValues,
  type EditorValues,
} from '../../forms/editorValues';
import { createAmountSchema, toFieldText } from '../../forms/numberFields';
import { listSlotFields } from '../../forms/phaseValues';
import { getQuantitiesInUnit } from '../../forms/unitChange';
import type { LabelRows } from '../../helpers/label.helper';
import type { RootState } from '../../store/rootReducer';
import {
  requireSupplement,
  selectAllSupplements,
  selectStock,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { EditorSource } from '../../types/navigation.type';
import type { LocaleSettings } from '../../types/services.type';
import {
  TINTS,
  type ServingUnitLabel,
  type SupplementDraft,
} from '../../types/supplement.type';
import { useAppStore } from '../app/useAppStore';
import { useLocale } from '../app/useLocale';
import { useDefaultStartDate } from './useDefaultStartDate';

const MAX_INLINE_ROW_COUNT = 4;

function getInitialValues(
  state: RootState,
  source: EditorSource,
  locale: LocaleSettings,
): EditorValues {
  const defaultTint =
    TINTS[selectAllSupplements(state).length % TINTS.length] ?? 'green';
  const context = { today: selectToday(state), locale, defaultTint };
  switch (source.kind) {
    case 'custom':
      return getCustomValues(source, context);
    case 'catalog':
      return getCatalogValues(source.item, context);
    case 'label':
      return getParsedLabelValues(source, source.label, context);
    case 'product':
      return getProductValues(source, context);
    case 'existing':
      return getSupplementValues(
        requireSupplement(state, source.supplementId),
        selectStock(state, source.supplementId),
        context,
      );
  }
}

export interface Editor {
  form: EditorForm;
  /** The initial values of an existing supplement, or null for a new one. */
  savedValues: EditorValues | null;
  /** True when the label is shown as a card and edited on its own screen. Constant. */
  isLabelCollapsed: boolean;
  changeUnit: (unit: ServingUnitLabel) => void;
  /** Copies a valid serving size to each dose that the user has not set. */
  updateDefaultDoses: (servingSizeText: string) => void;
  /** Copies the amounts and units of `label`, whose rows are those of the form. */
  setLabelAmounts: (label: LabelRows) => void;
  setPackSize: (unitsText: string) => void;
  /** Calls `onValid` with the draft, or shows the errors. */
  submitForm: (onValid: (draft: SupplementDraft) => void) => Promise<void>;
}

export function useEditorForm(source: EditorSource): Editor {
  const store = useAppStore();
  const locale = useLocale();
  const [defaultValues] = useState(() =>
    getInitialValues(store.getState(), source, locale),
  );
  const savedValues = source.kind === 'existing' ? defaultValues : null;
  // The schema is built on the first validation, not while the screen opens.
  const resolver = useMemo(
    () => zodResolver(z.lazy(() => createEditorSchema(locale, savedValues))),
    [locale, savedValues],
  );
  const form = useForm({ resolver, defaultValues });
  const refreshStartDate = useDefaultStartDate(
    form,
    !savedValues || savedValues.content.schedule.type === 'asNeeded',
  );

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

  const { nutrients, otherIngredients } = defaultValues.content;
  return {
    form,
    savedValues,
    isLabelCollapsed:
      source.kind === 'product' ||
      defaultValues.brand !== '' ||
      nutrients.length + otherIngredients.length > MAX_INLINE_ROW_COUNT,
    changeUnit,
    updateDefaultDoses,
    setLabelAmounts,
    setPackSize: unitsText => {
      setFieldText('stockUnits', unitsText);
      setFieldText('pack.units', unitsText);
    },
    submitForm: onValid => {
      refreshStartDate();
      return form.handleSubmit(onValid)();
    },
  };
}

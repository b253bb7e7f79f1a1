import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getCatalogItem } from '../../domain/catalog/catalog';
import { createEditorSchema, type EditorForm } from '../../forms/editorForm';
import {
  getCatalogValues,
  getCustomValues,
  getParsedLabelValues,
  getSupplementValues,
  type EditorValues,
} from '../../forms/editorValues';
import { getQuantitiesInUnit } from '../../forms/unitChange';
import type { RootState } from '../../store/rootReducer';
import {
  requireSupplement,
  selectAllSupplements,
  selectStock,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { EditorSource } from '../../types/navigation.type';
import type { LocaleSettings } from '../../types/services.type';
import { TINTS, type ServingUnitLabel } from '../../types/supplement.type';
import { useAppStore } from '../app/useAppStore';
import { useLocale } from '../app/useLocale';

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
      return getCustomValues(source.name, context);
    case 'catalog':
      return getCatalogValues(getCatalogItem(source.catalogId), context);
    case 'label':
      return getParsedLabelValues(source.name, source.label, context);
    case 'existing':
      return getSupplementValues(
        requireSupplement(state, source.supplementId),
        selectStock(state, source.supplementId),
        context,
      );
  }
}

interface Editor {
  form: EditorForm;
  /** The initial values of an existing supplement, or null for a new one. */
  savedValues: EditorValues | null;
  changeUnit: (unit: ServingUnitLabel) => void;
}

export function useEditorForm(source: EditorSource): Editor {
  const store = useAppStore();
  const locale = useLocale();
  const [defaultValues] = useState(() =>
    getInitialValues(store.getState(), source, locale),
  );
  const savedValues = source.kind === 'existing' ? defaultValues : null;
  const resolver = useMemo(
    () => zodResolver(createEditorSchema(locale, savedValues)),
    [locale, savedValues],
  );
  const form = useForm({ resolver, defaultValues });

  const changeUnit = (unit: ServingUnitLabel): void => {
    const values = form.getValues();
    if (unit === values.content.servingUnitLabel) {
      return;
    }
    const quantities = getQuantitiesInUnit(values, unit, savedValues);
    const options = { shouldDirty: true };
    form.setValue('content.servingUnitLabel', unit, options);
    form.setValue('content.servingSize', quantities.servingSize, options);
    form.setValue('stockUnits', quantities.stockUnits, options);
    quantities.doseUnits.forEach((units, index) =>
      form.setValue(
        `content.schedule.doseSlots.${index}.units`,
        units,
        options,
      ),
    );
  };
  return { form, savedValues, changeUnit };
}

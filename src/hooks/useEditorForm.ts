import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getCatalogItem } from '../domain/catalog';
import { createEditorSchema, type EditorForm } from '../forms/editorForm';
import {
  getCatalogValues,
  getCustomValues,
  getParsedLabelValues,
  getSupplementValues,
  type EditorValues,
} from '../forms/editorValues';
import type { RootState } from '../store/rootReducer';
import {
  requireSupplement,
  selectAllSupplements,
  selectStock,
  selectToday,
} from '../store/selectors/baseSelectors';
import type { EditorSource } from '../types/navigation.type';
import type { LocaleSettings } from '../types/services.type';
import { TINTS } from '../types/supplement.type';
import { useAppStore } from './useAppStore';
import { useLocale } from './useLocale';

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

/** `savedValues` are the initial values of an existing supplement, or null for a new one. */
export function useEditorForm(source: EditorSource): {
  form: EditorForm;
  savedValues: EditorValues | null;
} {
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
  return { form: useForm({ resolver, defaultValues }), savedValues };
}

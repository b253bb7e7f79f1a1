import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createEditorActions,
  type EditorActions,
} from '../../forms/editorActions';
import { createEditorSchema, type EditorForm } from '../../forms/editorForm';
import {
  getCatalogValues,
  getCustomValues,
  getParsedLabelValues,
  getProductValues,
  getSupplementValues,
  type EditorValues,
} from '../../forms/editorValues';
import { createResolver } from '../../forms/formResolver';
import type { RootState } from '../../store/rootReducer';
import {
  requireSupplement,
  selectAllSupplements,
  selectStock,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { EditorSource } from '../../types/navigation.type';
import type { LocaleSettings } from '../../types/services.type';
import { TINTS, type SupplementDraft } from '../../types/supplement.type';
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

export interface Editor extends EditorActions {
  form: EditorForm;
  /** The initial values of an existing supplement, or null for a new one. */
  savedValues: EditorValues | null;
  /** True when the label is shown as a card and edited on its own screen. Constant. */
  isLabelCollapsed: boolean;
  /** Calls `onValid` with the draft, or shows the errors. */
  submitForm: (onValid: (draft: SupplementDraft) => void) => Promise<void>;
}

/** The returned object is stable, although `useForm` renders again after it mounts. */
export function useEditorForm(source: EditorSource): Editor {
  const store = useAppStore();
  const locale = useLocale();
  const [defaultValues] = useState(() =>
    getInitialValues(store.getState(), source, locale),
  );
  const savedValues = source.kind === 'existing' ? defaultValues : null;
  // The schema is built on the first validation, not while the screen opens.
  const resolver = useMemo(
    () => createResolver(z.lazy(() => createEditorSchema(locale, savedValues))),
    [locale, savedValues],
  );
  const form = useForm({ resolver, defaultValues });
  const refreshStartDate = useDefaultStartDate(
    form,
    !savedValues || savedValues.content.schedule.type === 'asNeeded',
  );

  const { nutrients, otherIngredients } = defaultValues.content;
  const isLabelCollapsed =
    source.kind === 'product' ||
    defaultValues.brand !== '' ||
    nutrients.length + otherIngredients.length > MAX_INLINE_ROW_COUNT;

  return useMemo(
    () => ({
      form,
      savedValues,
      isLabelCollapsed,
      ...createEditorActions(form, savedValues, locale),
      submitForm: onValid => {
        refreshStartDate();
        return form.handleSubmit(onValid)();
      },
    }),
    [form, savedValues, isLabelCollapsed, locale, refreshStartDate],
  );
}

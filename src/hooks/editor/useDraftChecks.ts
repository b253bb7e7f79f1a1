import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { listLifeStageCautions } from '../../domain/safety/lifeStageCautions';
import type { LimitWarning } from '../../domain/safety/limitChecks';
import { parsePartialDraft, type EditorForm } from '../../forms/editorForm';
import { selectDraftWarnings } from '../../store/selectors/editorSelectors';
import { selectNutrientReferences } from '../../store/selectors/nutrientSelectors';
import type { LifeStageCaution } from '../../types/catalog.type';
import type { NutrientReference } from '../../types/nutrient.type';
import type { LifeStage } from '../../types/profile.type';
import { useAppStore } from '../app/useAppStore';
import { useLocale } from '../app/useLocale';

/** The checks cover 28 days of every supplement, so they wait for a pause in typing. */
const CHECK_DELAY_MS = 250;

export interface DraftChecks {
  warnings: LimitWarning[];
  cautions: LifeStageCaution[];
  lifeStage: LifeStage;
  /** Those of the nutrients on the label. */
  references: NutrientReference[];
}

/** The limit warnings and life-stage cautions for what the editor holds now. */
export function useDraftChecks(
  { getValues, subscribe }: EditorForm,
  supplementId?: string,
): DraftChecks {
  const store = useAppStore();
  const locale = useLocale();
  const runChecks = useCallback((): DraftChecks => {
    const state = store.getState();
    const values = getValues();
    const draft = parsePartialDraft(values, locale);
    const lifeStage = state.profile?.lifeStage ?? 'none';
    return {
      warnings: draft ? selectDraftWarnings(state, draft, supplementId) : [],
      cautions: listLifeStageCautions(
        { ...values, ...values.content },
        lifeStage,
      ),
      lifeStage,
      references: selectNutrientReferences(state).filter(({ nutrient }) =>
        values.content.nutrients.some(row => row.nutrientId === nutrient.id),
      ),
    };
  }, [store, getValues, locale, supplementId]);
  const [checks, setChecks] = useState(runChecks);

  const refreshChecks = useDebouncedCallback(() => {
    const latest = runChecks();
    setChecks(current => (isDeepEqual(current, latest) ? current : latest));
  }, CHECK_DELAY_MS);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: refreshChecks }),
    [subscribe, refreshChecks],
  );

  return checks;
}

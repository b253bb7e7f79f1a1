import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { parsePartialDraft, type EditorForm } from '../../forms/editorForm';
import { selectDraftFindings } from '../../store/selectors/editorSelectors';
import type { SafetyFinding } from '../../types/finding.type';
import { useAppStore } from '../app/useAppStore';
import { useLocale } from '../app/useLocale';
import { useIsAfterFirstFrame } from '../appearance/useIsAfterFirstFrame';

/** The checks cover the whole plan, so they wait for a pause in typing. */
const CHECK_DELAY_MS = 250;

export interface DraftChecks {
  findings: SafetyFinding[];
  /** The name as of the last pause in typing. */
  name: string;
}

/** The safety findings for what the editor holds now. */
export function useDraftChecks(
  { getValues, subscribe }: EditorForm,
  supplementId?: string,
): DraftChecks {
  const store = useAppStore();
  const locale = useLocale();
  const runChecks = useCallback((): DraftChecks => {
    const values = getValues();
    const draft = parsePartialDraft(values, locale);
    return {
      findings: draft
        ? selectDraftFindings(store.getState(), draft, supplementId)
        : [],
      name: values.name,
    };
  }, [store, getValues, locale, supplementId]);
  const [checks, setChecks] = useState<DraftChecks | null>(null);
  const isAfterFirstFrame = useIsAfterFirstFrame();
  if (isAfterFirstFrame && checks === null) {
    setChecks(runChecks());
  }

  const refreshChecks = useDebouncedCallback(() => {
    const latest = runChecks();
    setChecks(current => (isDeepEqual(current, latest) ? current : latest));
  }, CHECK_DELAY_MS);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: refreshChecks }),
    [subscribe, refreshChecks],
  );

  return checks ?? { findings: [], name: '' };
}

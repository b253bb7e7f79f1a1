import { hasTakenDoses } from '../../domain/adherence/adherenceIndex';
import {
  checkSchedule,
  type LimitWarning,
} from '../../domain/safety/limitChecks';
import {
  getFirstRevision,
  getLatestRevision,
} from '../../domain/supplements/revisions';
import {
  createSupplement,
  hasSameLabelAmounts,
} from '../../domain/supplements/supplementEdits';
import type {
  RevisionContent,
  SupplementDraft,
} from '../../types/supplement.type';
import type { RootState } from '../rootReducer';
import {
  requireSupplement,
  selectAllSupplements,
  selectToday,
} from './baseSelectors';
import { selectDoseLogLookup, selectEditDate } from './doseSelectors';
import { selectLimitContext } from './nutrientSelectors';

/** The limits that saving `draft` would pass. `supplementId` is absent for a new supplement. */
export function selectDraftWarnings(
  state: RootState,
  draft: SupplementDraft,
  supplementId?: string,
): LimitWarning[] {
  const date = supplementId
    ? selectEditDate(state, supplementId)
    : selectToday(state);
  const candidate = {
    ...createSupplement('draft', draft, { now: state.clock, timestamp: 0 }),
    revisions: [
      { ...draft.content, status: 'active' as const, effectiveFrom: date },
    ],
  };
  return checkSchedule(
    candidate,
    selectAllSupplements(state).filter(({ id }) => id !== supplementId),
    { ...selectLimitContext(state), getDoseLogs: selectDoseLogLookup(state) },
  );
}

/**
 * What a change of label amounts means for earlier days. Without a taken dose it
 * can only be a correction; otherwise it is `ambiguous`, and the user decides.
 */
export function selectLabelChangeKind(
  state: RootState,
  supplementId: string,
  content: RevisionContent,
): 'none' | 'correction' | 'ambiguous' {
  const supplement = requireSupplement(state, supplementId);
  const hasEarlierDays =
    getFirstRevision(supplement).effectiveFrom <
    selectEditDate(state, supplementId);
  if (
    !hasEarlierDays ||
    hasSameLabelAmounts(getLatestRevision(supplement), content)
  ) {
    return 'none';
  }
  return hasTakenDoses(supplement, state.adherenceIndex)
    ? 'ambiguous'
    : 'correction';
}

import { hasTakenDoses } from '../../domain/adherence/adherenceIndex';
import {
  checkSchedule,
  type LimitWarning,
} from '../../domain/safety/limitChecks';
import { hasSameLabelAmounts } from '../../domain/supplements/labelCorrections';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { createSupplement } from '../../domain/supplements/supplementEdits';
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
import { selectDoseLogLookup } from './doseSelectors';
import { selectLimitContext } from './nutrientSelectors';

/** The limits that saving `draft` would pass. `supplementId` is absent for a new supplement. */
export function selectDraftWarnings(
  state: RootState,
  draft: SupplementDraft,
  supplementId?: string,
): LimitWarning[] {
  const today = selectToday(state);
  const created = createSupplement('draft', draft, {
    now: state.clock,
    timestamp: 0,
  });
  const candidate = {
    ...created,
    revisions: [{ ...getLatestRevision(created), effectiveFrom: today }],
  };
  return checkSchedule(
    candidate,
    selectAllSupplements(state).filter(({ id }) => id !== supplementId),
    { ...selectLimitContext(state), getDoseLogs: selectDoseLogLookup(state) },
  );
}

/**
 * What a change of label amounts means for logged doses. Without a taken dose it
 * can only be a correction; otherwise it is `ambiguous`, and the user decides.
 */
export function selectLabelChangeKind(
  state: RootState,
  supplementId: string,
  content: RevisionContent,
): 'none' | 'correction' | 'ambiguous' {
  const supplement = requireSupplement(state, supplementId);
  if (hasSameLabelAmounts(getLatestRevision(supplement), content)) {
    return 'none';
  }
  return hasTakenDoses(supplementId, state.adherenceIndex)
    ? 'ambiguous'
    : 'correction';
}

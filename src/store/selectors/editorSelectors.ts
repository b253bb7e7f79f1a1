import { hasTakenDoses } from '../../domain/adherence/adherenceIndex';
import { previewFindings } from '../../domain/safety/findings/findingChanges';
import {
  concernsSupplement,
  isOpenFinding,
} from '../../domain/safety/findings/findingQueries';
import { hasSameLabelAmounts } from '../../domain/supplements/labelCorrections';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { createSupplement } from '../../domain/supplements/supplementEdits';
import type { SafetyFinding } from '../../types/finding.type';
import type {
  RevisionContent,
  SupplementDraft,
} from '../../types/supplement.type';
import type { RootState } from '../rootReducer';
import { requireSupplement, selectNow, selectProfile } from './baseSelectors';
import { selectPlan } from './planSelectors';

/** The supplement id in the findings of a draft that has not been saved yet. */
export const NEW_DRAFT_ID = 'draft';

/**
 * What the Safety check would warn about for `draft`, and the limits that it
 * would pass as needed. `supplementId` is absent for a new supplement.
 */
export function selectDraftFindings(
  state: RootState,
  draft: SupplementDraft,
  supplementId = NEW_DRAFT_ID,
): SafetyFinding[] {
  const name = draft.name.trim() || 'This supplement';
  const candidate = createSupplement(
    supplementId,
    { ...draft, name },
    { now: selectNow(state), timestamp: 0 },
  );
  return previewFindings(selectPlan(state), selectProfile(state), {
    supplements: [candidate],
  })
    .filter(
      finding =>
        concernsSupplement(finding, supplementId) && !finding.acknowledgment,
    )
    .filter(
      finding =>
        isOpenFinding(finding) ||
        (finding.kind === 'excess' && draft.content.schedule === null),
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

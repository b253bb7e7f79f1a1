import type { SafetyFinding } from '../../../types/finding.type';
import type { Plan } from '../../../types/plan.type';
import type { Profile } from '../../../types/profile.type';
import type { Supplement } from '../../../types/supplement.type';
import { isGreaterThan } from '../../common/decimal';
import { replaceInPlan } from '../plan/plan';
import { attachAcknowledgments } from './acknowledgments';
import { isOpenFinding } from './findingQueries';
import { createSafetyContext, listSafetyFindings } from './safetyFindings';

/** A change that is not yet saved. */
export interface PendingChange {
  /** New supplements, or new versions of stored ones. */
  supplements?: readonly Supplement[];
  profile?: Partial<Profile>;
}

/** The plan's findings as they would be after `change`. */
export function previewFindings(
  plan: Plan,
  profile: Profile | null,
  change: PendingChange,
): SafetyFinding[] {
  if (!profile) {
    return [];
  }
  const { today } = plan;
  const findings = listSafetyFindings(
    replaceInPlan(plan, change.supplements ?? []),
    createSafetyContext({ ...profile, ...change.profile }, today),
  );
  return attachAcknowledgments(findings, profile.acknowledgments, today);
}

function isSameWarning(before: SafetyFinding, after: SafetyFinding): boolean {
  if (before.id !== after.id || before.level !== after.level) {
    return false;
  }
  return before.kind === 'excess' && after.kind === 'excess'
    ? !isGreaterThan(
        after.excess.intakeTowardUpperLimit,
        before.excess.intakeTowardUpperLimit,
      ) && !isGreaterThan(after.averageAmount, before.averageAmount)
    : before.fingerprint === after.fingerprint;
}

/** The open findings of `after` that a change added, reopened or made worse. */
export function listAddedFindings(
  before: readonly SafetyFinding[],
  after: readonly SafetyFinding[],
): SafetyFinding[] {
  const openBefore = before.filter(isOpenFinding);
  return after
    .filter(isOpenFinding)
    .filter(
      finding => !openBefore.some(earlier => isSameWarning(earlier, finding)),
    );
}

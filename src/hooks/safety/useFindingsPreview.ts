import { useMemo } from 'react';
import {
  listAddedFindings,
  previewFindings,
  type PendingChange,
} from '../../domain/safety/findings/findingChanges';
import { selectProfile } from '../../store/selectors/baseSelectors';
import { selectPlan } from '../../store/selectors/planSelectors';
import { selectPlanFindings } from '../../store/selectors/safetySelectors';
import type { SafetyFinding } from '../../types/finding.type';
import { useAppSelector } from '../app/useAppStore';

/** The findings after `change`, which must be memoized, and those among them that it adds. */
export function useFindingsPreview(change: PendingChange): {
  findings: SafetyFinding[];
  addedFindings: SafetyFinding[];
} {
  const plan = useAppSelector(selectPlan);
  const profile = useAppSelector(selectProfile);
  const currentFindings = useAppSelector(selectPlanFindings);
  return useMemo(() => {
    const findings = previewFindings(plan, profile, change);
    return {
      findings,
      addedFindings: listAddedFindings(currentFindings, findings),
    };
  }, [plan, profile, change, currentFindings]);
}

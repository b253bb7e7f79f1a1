import { sortBy } from 'es-toolkit/array';
import {
  FINDING_LEVELS,
  type SafetyContext,
  type SafetyFinding,
} from '../../../types/finding.type';
import type { Plan } from '../../../types/plan.type';
import type { LocalDate } from '../../../types/primitive.type';
import { getLifeStageOnDate } from '../../nutrients/lifeStages';
import {
  listPersonalReferences,
  type ReferenceSettings,
} from '../medicines/personalReferences';
import { listExcessFindings } from './excessFindings';
import { createTotalLookup } from './exposure';
import { listLabFindings } from './labFindings';
import {
  listLifeStageFindings,
  listMissingLimitFindings,
} from './lifeStageFindings';
import { listMedicineFindings } from './medicineFindings';
import { listTimingFindings } from './timingFindings';

export function createSafetyContext(
  profile: ReferenceSettings,
  today: LocalDate,
): SafetyContext {
  const { lifeStageStartDate, medicines } = profile;
  return {
    lifeStage: getLifeStageOnDate(profile, today),
    lifeStageStartDate,
    medicines,
    references: listPersonalReferences(profile, today),
  };
}

/** Most urgent first. Findings of one level keep their order. */
export function sortFindings(
  findings: readonly SafetyFinding[],
): SafetyFinding[] {
  return sortBy(findings, [({ level }) => FINDING_LEVELS.indexOf(level)]);
}

/** Everything that the sources say about `plan` for this person. An empty list does not mean that it is safe. */
export function listSafetyFindings(
  plan: Plan,
  context: SafetyContext,
): SafetyFinding[] {
  const findTotal = createTotalLookup(plan, context.references);
  return sortFindings([
    ...listExcessFindings(plan, context),
    ...listMedicineFindings(plan, context.medicines, findTotal),
    ...listLifeStageFindings(plan, context),
    ...listMissingLimitFindings(plan, context),
    ...listLabFindings(plan, context.medicines, findTotal),
    ...listTimingFindings(plan),
  ]);
}

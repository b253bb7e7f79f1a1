import { isGreaterThan } from '../../domain/common/decimal';
import { acknowledgeFinding } from '../../domain/safety/findings/acknowledgments';
import { listExcessFindings } from '../../domain/safety/findings/excessFindings';
import { createSafetyContext } from '../../domain/safety/findings/safetyFindings';
import { buildPlan } from '../../domain/safety/plan/plan';
import type { LocalDate } from '../../types/primitive.type';
import { INITIAL_SAFETY_FIELDS, type Profile } from '../../types/profile.type';
import type { Supplement } from '../../types/supplement.type';
import { findRevisionInconsistency } from '../consistency';
import type { Version1Profile } from './version1Schemas';

/**
 * Version 1 stored no date for the life stage, so it covers every earlier date.
 * It stored advice as one daily total per nutrient. That becomes an acknowledgment
 * of the plan on `date`, if the plan's highest day is within that total.
 */
export function convertProfile(
  { acceptedTotals, ...source }: Version1Profile,
  supplements: readonly Supplement[],
  date: LocalDate,
): Profile {
  const profile: Profile = {
    ...source,
    ...INITIAL_SAFETY_FIELDS,
    followUpMinutes: null,
    backupNoticeDismissedOn: null,
    visitQuestions: '',
  };
  const context = createSafetyContext(profile, date);
  const references = context.references.filter(
    ({ nutrient }) => nutrient.id in acceptedTotals,
  );
  // A damaged label cannot be summed. The checks that follow the conversion report it.
  const plan = buildPlan(
    supplements.filter(supplement => !findRevisionInconsistency(supplement)),
    date,
  );
  const acknowledgments = listExcessFindings(plan, { ...context, references })
    .filter(
      ({ excess }) =>
        !isGreaterThan(
          excess.intakeTowardUpperLimit,
          acceptedTotals[excess.nutrient.id] ?? '0',
        ),
    )
    .flatMap(finding => acknowledgeFinding([], finding, 'clinician', date));
  return { ...profile, acknowledgments };
}

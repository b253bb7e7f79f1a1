import type {
  ExcessFinding,
  SafetyContext,
  SafetyFinding,
} from '../../../types/finding.type';
import type { Dose } from '../../../types/history.type';
import type { NutrientTotal } from '../../../types/nutrient.type';
import type { LocalDate } from '../../../types/primitive.type';
import type { Portion } from '../../../types/timing.type';
import { isGreaterThan } from '../../common/decimal';
import {
  isOverLimit,
  listLimitContributors,
} from '../../nutrients/nutrientTotals';
import { listContributions } from './excessFindings';
import { fingerprintLifeStage } from './lifeStageFindings';

export function exceedsPlannedUnits({ doseSlot, units }: DayPortion): boolean {
  return doseSlot === null || isGreaterThan(units, doseSlot.units);
}

/** The part of a dose that decides whether it was planned. */
export type DayPortion = Portion & Pick<Dose, 'doseSlot'>;

export interface DayIntake {
  date: LocalDate;
  /** What was taken, and the slots that are not yet logged. */
  portions: readonly DayPortion[];
  totals: readonly NutrientTotal[];
}

/** The excesses of one day that its logs cause, and that `planFindings` therefore do not report. */
export function listLoggedExcessFindings(
  { date, portions, totals }: DayIntake,
  planFindings: readonly SafetyFinding[],
  context: SafetyContext,
): ExcessFinding[] {
  return totals.filter(isOverLimit).flatMap((excess): ExcessFinding | [] => {
    const { nutrient, intakeTowardUpperLimit: amount } = excess;
    const hasExtraDose =
      listLimitContributors(portions.filter(exceedsPlannedUnits), nutrient.id)
        .length > 0;
    const isAsPlanned = planFindings.some(
      finding =>
        finding.kind === 'excess' &&
        finding.excess.nutrient.id === nutrient.id &&
        !isGreaterThan(amount, finding.todayAmount),
    );
    if (isAsPlanned && !hasExtraDose) {
      return [];
    }
    return {
      kind: 'excess',
      id: `excess:${nutrient.id}:${date}`,
      level: 'review',
      portions: listContributions(portions, nutrient.id),
      fingerprint: fingerprintLifeStage(context),
      cause: hasExtraDose ? 'extraDose' : 'earlierDose',
      excess,
      date,
      lastDate: date,
      contributorIds: listLimitContributors(portions, nutrient.id).map(
        ({ id }) => id,
      ),
      todayAmount: amount,
      averageAmount: '0',
    };
  });
}

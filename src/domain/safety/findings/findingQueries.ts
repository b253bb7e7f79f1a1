import { groupBy } from 'es-toolkit/array';
import type {
  ExcessFinding,
  FindingLevel,
  SafetyFinding,
} from '../../../types/finding.type';
import type { Medicine } from '../../../types/medicine.type';
import { isGreaterThan } from '../../common/decimal';
import { isTimingInteraction } from '../medicines/interactions';
import { listClassIds } from '../medicines/knownMedicines';

/** True for a finding that warns: one that is neither reviewed nor only a note. */
export function isOpenFinding({
  level,
  acknowledgment,
}: SafetyFinding): boolean {
  return level !== 'note' && acknowledgment === undefined;
}

export function concernsSupplement(
  { portions }: SafetyFinding,
  supplementId: string,
): boolean {
  return portions.some(({ supplement }) => supplement.id === supplementId);
}

/** True when other times would settle all that `finding` warns about. */
export function isTimingConflict(finding: SafetyFinding): boolean {
  if (finding.kind !== 'medicine') {
    return finding.kind === 'timing';
  }
  return (
    finding.conflictOffsetMinutes !== null &&
    finding.interactions.every(
      row => row.level === 'note' || isTimingInteraction(row),
    )
  );
}

export type FindingGroups = Record<FindingLevel | 'reviewed', SafetyFinding[]>;

/** The sections of the Safety check. */
export function groupFindings(
  findings: readonly SafetyFinding[],
): FindingGroups {
  const groups: Partial<FindingGroups> = groupBy(findings, finding =>
    finding.acknowledgment ? 'reviewed' : finding.level,
  );
  return { askSoon: [], review: [], note: [], reviewed: [], ...groups };
}

export function concernsMedicine(
  finding: SafetyFinding,
  medicine: Medicine,
): boolean {
  if (finding.kind === 'lab') {
    return listClassIds(medicine).some(
      classId => classId === finding.effect.classId,
    );
  }
  return finding.kind === 'medicine' && finding.medicine.id === medicine.id;
}

/** The substances that give `finding` its level. */
export function listSubjectIds(finding: SafetyFinding): string[] {
  switch (finding.kind) {
    case 'excess':
      return [finding.excess.nutrient.id];
    case 'medicine':
      return finding.interactions
        .filter(({ level }) => level === finding.level)
        .map(({ substanceId }) => substanceId);
    case 'lifeStage':
      return finding.cautions.map(({ substanceId }) => substanceId);
    case 'missingLimit':
      return finding.nutrients.map(({ id }) => id);
    case 'timing':
      return finding.rules.flatMap(rule => [
        rule.substanceId,
        rule.otherSubstanceId,
      ]);
    case 'lab':
      return [finding.effect.substanceId];
  }
}

export function isOverLimitToday(
  finding: SafetyFinding,
): finding is ExcessFinding {
  return (
    finding.kind === 'excess' &&
    isGreaterThan(finding.todayAmount, finding.excess.limit.amount)
  );
}

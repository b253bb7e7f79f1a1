import type {
  Acknowledgment,
  AcknowledgmentReason,
} from '../../../types/acknowledgment.type';
import type { ExcessFinding, SafetyFinding } from '../../../types/finding.type';
import type { LocalDate } from '../../../types/primitive.type';
import { isGreaterThan } from '../../common/decimal';
import { getEarlierDate } from '../../common/localDate';

function isWithinAcknowledgedExcess(
  finding: ExcessFinding,
  { excess }: Acknowledgment,
): boolean {
  return (
    excess?.nutrientId === finding.excess.nutrient.id &&
    finding.contributorIds.every(id => excess.supplementIds.includes(id)) &&
    !isGreaterThan(
      finding.excess.intakeTowardUpperLimit,
      excess.highestAmount,
    ) &&
    !isGreaterThan(finding.averageAmount, excess.averageAmount)
  );
}

function coversFinding(
  acknowledgment: Acknowledgment,
  finding: SafetyFinding,
  today: LocalDate,
): boolean {
  const { findingId, fingerprint, endDate, isClosed } = acknowledgment;
  if (fingerprint !== finding.fingerprint || (endDate ?? today) < today) {
    return false;
  }
  const isOpenForFinding = findingId === finding.id && !isClosed;
  if (finding.kind !== 'excess') {
    return isOpenForFinding;
  }
  // A dose that was taken under an acknowledged plan stays covered when that plan ends.
  return (
    (isOpenForFinding || finding.cause === 'earlierDose') &&
    isWithinAcknowledgedExcess(finding, acknowledgment)
  );
}

/** Sets `acknowledgment` on the findings that one covers, and returns the others as they are. */
export function attachAcknowledgments(
  findings: readonly SafetyFinding[],
  acknowledgments: readonly Acknowledgment[],
  today: LocalDate,
): SafetyFinding[] {
  return findings.map(finding => {
    const acknowledgment = acknowledgments.findLast(candidate =>
      coversFinding(candidate, finding, today),
    );
    return acknowledgment ? { ...finding, acknowledgment } : finding;
  });
}

/** Only that of a limit is kept, because the report needs it for past days. */
function closeAcknowledgment(
  acknowledgment: Acknowledgment,
  today: LocalDate,
): Acknowledgment[] {
  const endDate = getEarlierDate(acknowledgment.endDate ?? today, today);
  return acknowledgment.excess
    ? [{ ...acknowledgment, endDate, isClosed: true }]
    : [];
}

/** Adds an acknowledgment of `finding` as it is today, and closes any earlier one. */
export function acknowledgeFinding(
  acknowledgments: readonly Acknowledgment[],
  finding: SafetyFinding,
  reason: AcknowledgmentReason,
  today: LocalDate,
): Acknowledgment[] {
  const isExcess = finding.kind === 'excess';
  const acknowledgment: Acknowledgment = {
    findingId: finding.id,
    fingerprint: finding.fingerprint,
    reason,
    startDate: today,
    endDate: isExcess ? finding.lastDate : null,
    isClosed: false,
    excess: isExcess
      ? {
          nutrientId: finding.excess.nutrient.id,
          supplementIds: finding.contributorIds,
          highestAmount: finding.excess.intakeTowardUpperLimit,
          averageAmount: finding.averageAmount,
        }
      : null,
  };
  return [
    ...acknowledgments.flatMap(earlier =>
      earlier.findingId === finding.id
        ? closeAcknowledgment(earlier, today)
        : earlier,
    ),
    acknowledgment,
  ];
}

/** Closes the acknowledgments whose finding is not among `findings`, so that they cover no later plan. */
export function closeObsoleteAcknowledgments(
  acknowledgments: readonly Acknowledgment[],
  findings: readonly SafetyFinding[],
  today: LocalDate,
): Acknowledgment[] {
  return acknowledgments.flatMap(acknowledgment =>
    acknowledgment.isClosed ||
    findings.some(({ id }) => id === acknowledgment.findingId)
      ? acknowledgment
      : closeAcknowledgment(acknowledgment, today),
  );
}

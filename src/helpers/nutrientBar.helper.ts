import type { NutrientTotal } from '../types/nutrient.type';

/** Fixed positions, as fractions of the width, so that rows compare at a glance. */
const TARGET_MARK = 0.4;
const LIMIT_MARK = 0.85;
/** Without a limit, the fill approaches this fraction and never looks full. */
const MAX_UNLIMITED_FILL = 0.75;
/** Makes the smallest excess visible beyond the limit mark. */
const MIN_OVERSHOOT = 0.03;

interface BarGeometry {
  fraction: number;
  marks: number[];
}

function interpolateClamped(start: number, end: number, ratio: number): number {
  return start + (end - start) * Math.min(Math.max(ratio, 0), 1);
}

function getFillFraction(
  total: NutrientTotal,
  target: number | null,
  limit: number | null,
): number {
  const targetIntake = Number(total.intakeTowardTarget);
  const limitIntake = Number(total.intakeTowardUpperLimit);
  if (limit !== null && total.status === 'over') {
    return interpolateClamped(
      LIMIT_MARK + MIN_OVERSHOOT,
      1,
      limitIntake / limit - 1,
    );
  }
  if (target === null) {
    return limit === null
      ? Math.sign(targetIntake)
      : (LIMIT_MARK * limitIntake) / limit;
  }
  if (targetIntake <= target) {
    return (TARGET_MARK * targetIntake) / target;
  }
  return limit === null
    ? interpolateClamped(
        TARGET_MARK,
        MAX_UNLIMITED_FILL,
        1 - target / targetIntake,
      )
    : interpolateClamped(
        TARGET_MARK,
        LIMIT_MARK,
        (limitIntake - target) / (limit - target),
      );
}

/** When the limit is not above the target, only the limit has a mark. */
export function getBarGeometry(total: NutrientTotal): BarGeometry {
  const limit = total.limit && Number(total.limit.amount);
  const target = total.target && Number(total.target.amount);
  const markedTarget =
    target !== null && target < (limit ?? Infinity) ? target : null;
  return {
    fraction: getFillFraction(total, markedTarget, limit),
    marks: [
      ...(markedTarget === null ? [] : [TARGET_MARK]),
      ...(limit === null ? [] : [LIMIT_MARK]),
    ],
  };
}

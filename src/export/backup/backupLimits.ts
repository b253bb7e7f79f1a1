import { isGreaterThan, isZero } from '../../domain/common/decimal';
import { listDoseSlots, listPhases } from '../../domain/schedule/phases';
import type { Phase } from '../../types/schedule.type';
import type { Stock } from '../../types/stock.type';
import {
  MAX_AMOUNT,
  MAX_DAY_COUNT,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type Supplement,
  type SupplementRevision,
} from '../../types/supplement.type';
import type { UserData } from '../../types/userData.type';

// What a restore accepts. A backup is checked against the same limits before it is saved.

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;
/** The most that a genuine backup of the maximum size has. They bound the memory that parsing takes. */
const MAX_CONTAINER_COUNT = 750_000;
const MAX_MEMBER_COUNT = 5_000_000;
const MAX_MEMBERS_PER_CONTAINER = 12;

/** Above the forms' maximum, because an undone dose can return units to a full stock. */
const MAX_RESTORED_STOCK_UNITS = MAX_AMOUNT;

function countOccurrences(
  text: string,
  character: string,
  limit: number,
): number {
  let count = 0;
  for (
    let index = text.indexOf(character);
    index !== -1 && count <= limit;
    index = text.indexOf(character, index + 1)
  ) {
    count += 1;
  }
  return count;
}

/** True when parsing `text` could exhaust the phone's memory. */
export function hasTooManyValues(text: string): boolean {
  const containerCount =
    countOccurrences(text, '{', MAX_CONTAINER_COUNT) +
    countOccurrences(text, '[', MAX_CONTAINER_COUNT);
  // The constant part allows for commas in the user's own text.
  const memberLimit = Math.min(
    MAX_MEMBER_COUNT,
    MAX_CONTAINER_COUNT + containerCount * MAX_MEMBERS_PER_CONTAINER,
  );
  return (
    containerCount > MAX_CONTAINER_COUNT ||
    countOccurrences(text, ',', memberLimit) > memberLimit
  );
}

/** Counts code points as the forms do, without spreading a huge text. */
function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > 2 * maxLength || [...text].length > maxLength;
}

function listDayCounts(phase: Phase): number[] {
  if (phase.type === 'cycle') {
    return [phase.cycleOnDays, phase.cycleOffDays];
  }
  return phase.type === 'interval' ? [phase.intervalDays] : [];
}

function hasOutOfRangeValue({
  servingSize,
  nutrients,
  otherIngredients,
  schedule,
}: SupplementRevision): boolean {
  const amounts = [
    servingSize,
    ...[...nutrients, ...otherIngredients].flatMap(
      ({ amount }) => amount ?? [],
    ),
    ...listDoseSlots(schedule).map(({ units }) => units),
  ];
  const dayCounts = (schedule ? listPhases(schedule) : []).flatMap(
    listDayCounts,
  );
  return (
    amounts.some(
      amount => isZero(amount) || isGreaterThan(amount, MAX_AMOUNT),
    ) ||
    dayCounts.some(dayCount => dayCount > MAX_DAY_COUNT) ||
    otherIngredients.some(
      ({ name, unit }) =>
        isLongerThan(name, MAX_TEXT_LENGTH) ||
        isLongerThan(unit, MAX_NAME_LENGTH),
    )
  );
}

function findSupplementViolation(
  { name, brand, notes, revisions }: Supplement,
  stock: Stock | undefined,
): string | undefined {
  if (name.trim() === '' || isLongerThan(name, MAX_NAME_LENGTH)) {
    return `a supplement’s name is empty or longer than ${MAX_NAME_LENGTH} characters`;
  }
  if (isLongerThan(notes, MAX_TEXT_LENGTH)) {
    return `the notes of “${name}” are longer than ${MAX_TEXT_LENGTH} characters`;
  }
  return isLongerThan(brand, MAX_NAME_LENGTH) ||
    revisions.some(hasOutOfRangeValue) ||
    isGreaterThan(stock?.stockUnits ?? '0', MAX_RESTORED_STOCK_UNITS)
    ? `“${name}” has a value that the app doesn’t accept`
    : undefined;
}

/** A phrase for the user about the first value that no form accepts, or undefined. */
export function findLimitViolation({
  supplements,
  stocks,
}: Pick<UserData, 'supplements' | 'stocks'>): string | undefined {
  return Object.values(supplements)
    .map(supplement =>
      findSupplementViolation(supplement, stocks[supplement.id]),
    )
    .find(Boolean);
}

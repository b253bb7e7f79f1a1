import dailyValueTables from '../../data/dailyValues.json';
import type { Decimal } from '../../types/primitive.type';

const ADULT_DAILY_VALUES: Partial<Record<string, { amount: number }>> =
  dailyValueTables.find(
    ({ standard, group }) => standard === 'us-current' && group === 'adult',
  )?.values ?? {};

/** What a current US label counts as 100%, in the terms of the nutrient's target. */
export function findDailyValue(nutrientId: string): Decimal | null {
  const dailyValue = ADULT_DAILY_VALUES[nutrientId];
  return dailyValue ? String(dailyValue.amount) : null;
}

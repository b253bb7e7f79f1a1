import { createId } from '../../src/helpers/id.helper';
import type { LocalDate, LocalTime } from '../../src/types/primitive.type';
import type { DoseSlot, SchedulePattern } from '../../src/types/schedule.type';
import type { Supplement } from '../../src/types/supplement.type';
import { getFixtureItem } from './fixtureItems';

export interface SupplementFixtureOptions {
  catalogId: string;
  /** Empty for an as-needed supplement. */
  times: LocalTime[];
  pattern?: SchedulePattern;
  /** A second phase with the same doses. */
  laterPattern?: SchedulePattern & { startsAfterDays: number };
  withFood?: boolean;
  notes?: string;
}

/** One serving of a catalog item per time, from `startDate`. */
export function createCatalogSupplement(
  {
    catalogId,
    times,
    pattern = { type: 'daily' },
    laterPattern,
    withFood = false,
    notes = '',
  }: SupplementFixtureOptions,
  startDate: LocalDate,
): Supplement {
  const item = getFixtureItem(catalogId);
  const { servingUnitLabel, servingSize, nutrients, otherIngredients } = item;
  const createDoseSlots = (): DoseSlot[] =>
    times.map(time => ({
      id: createId(),
      time,
      units: servingSize,
      withFood,
    }));
  return {
    id: createId(),
    catalogId,
    name: item.name,
    brand: '',
    barcode: null,
    notes,
    tint: item.tint,
    remindersOn: true,
    revisions: [
      {
        effectiveFrom: startDate,
        effectiveUntil: null,
        createdAt: Date.parse(startDate),
        form: item.defaultForm,
        servingUnitLabel,
        servingSize,
        nutrients,
        otherIngredients,
        schedule:
          times.length > 0
            ? {
                ...pattern,
                startDate,
                endDate: null,
                doseSlots: createDoseSlots(),
                ...(laterPattern && {
                  laterPhases: [
                    { ...laterPattern, doseSlots: createDoseSlots() },
                  ],
                }),
              }
            : null,
      },
    ],
    pauses: [],
    optionalSlots: [],
    addedOn: startDate,
    archivedAt: null,
    createdAt: Date.parse(startDate),
    updatedAt: Date.parse(startDate),
  };
}

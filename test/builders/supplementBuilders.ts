import { uniq } from 'es-toolkit/array';
import { changeSupplementStatus } from '../../src/domain/schedule/pauses';
import { listDoseSlots } from '../../src/domain/schedule/phases';
import { UNCOUNTED_STOCK } from '../../src/domain/stock/stockCounts';
import type { ClockReading } from '../../src/types/primitive.type';
import type {
  DoseSlot,
  LaterPhase,
  Phase,
  Schedule,
} from '../../src/types/schedule.type';
import { type Stock } from '../../src/types/stock.type';
import type {
  NutrientAmount,
  RevisionContent,
  Supplement,
  SupplementRevision,
  SupplementStatus,
} from '../../src/types/supplement.type';
import { createId } from './createId';

/** A Monday. Tests run on this date unless they pass another. */
export const DEFAULT_DATE = '2027-01-11';

export function buildNutrientAmount(
  nutrientId: string,
  amount: string,
  unit: NutrientAmount['unit'],
  overrides: Partial<NutrientAmount> = {},
): NutrientAmount {
  return { nutrientId, amount, unit, eForm: null, ...overrides };
}

export function buildDoseSlot(overrides: Partial<DoseSlot> = {}): DoseSlot {
  return {
    id: createId('slot'),
    time: '08:00',
    units: '1',
    withFood: false,
    ...overrides,
  };
}

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    type: 'daily',
    startDate: DEFAULT_DATE,
    endDate: null,
    doseSlots: [buildDoseSlot()],
    ...overrides,
  } as Schedule;
}

/** By default: one unit daily at 08:00. */
export function buildLaterPhase(
  startsAfterDays: number,
  overrides: Partial<Phase> = {},
): LaterPhase {
  return {
    type: 'daily',
    doseSlots: [buildDoseSlot()],
    startsAfterDays,
    ...overrides,
  } as LaterPhase;
}

/** A supplement with its stock, which `buildUserData` separates. */
export type SupplementWithStock = Supplement & Stock;

export interface SupplementOptions
  extends
    Partial<SupplementWithStock>,
    Partial<Omit<RevisionContent, 'schedule'>> {
  status?: 'active' | 'paused';
  /** The date of the first revision, and the default start of its schedule. */
  startDate?: string;
  /** Null builds an as-needed supplement. */
  schedule?: Partial<Schedule> | null;
  times?: string[];
  doseUnits?: string;
  withFood?: boolean;
}

/** By default: one capsule daily at 08:00 from `DEFAULT_DATE`, stock not counted. */
export function buildSupplement({
  startDate = DEFAULT_DATE,
  schedule = {},
  times = ['08:00'],
  doseUnits = '1',
  withFood = false,
  status = 'active',
  form = 'capsule',
  servingUnitLabel = 'capsule',
  servingSize = '1',
  nutrients = [],
  otherIngredients = [],
  ...overrides
}: SupplementOptions = {}): SupplementWithStock {
  const doseSlots = times.map(time =>
    buildDoseSlot({ time, units: doseUnits, withFood }),
  );
  const revision = {
    effectiveFrom: startDate,
    effectiveUntil: null,
    createdAt: Date.parse(startDate),
    form,
    servingUnitLabel,
    servingSize,
    nutrients,
    otherIngredients,
    schedule: schedule && buildSchedule({ startDate, doseSlots, ...schedule }),
  };
  return {
    id: createId('supplement'),
    catalogId: null,
    brand: '',
    barcode: null,
    name: 'Test supplement',
    notes: '',
    tint: 'green',
    remindersOn: true,
    revisions: [revision],
    pauses:
      status === 'paused'
        ? [{ startDate, endDate: null, changedOn: startDate }]
        : [],
    optionalSlots: [],
    addedOn: startDate,
    archivedAt: null,
    createdAt: Date.parse(startDate),
    updatedAt: Date.parse(startDate),
    ...UNCOUNTED_STOCK,
    ...overrides,
  };
}

/** Appends a revision that differs from the latest one by `changes`. */
export function appendRevision(
  supplement: SupplementWithStock,
  effectiveFrom: string,
  changes: Partial<SupplementRevision>,
): SupplementWithStock {
  const revision = {
    ...supplement.revisions.at(-1)!,
    ...changes,
    effectiveFrom,
  };
  return { ...supplement, revisions: [...supplement.revisions, revision] };
}

export function buildClockReading(
  date = DEFAULT_DATE,
  time = '07:00',
): ClockReading {
  return { now: { date, time }, timestamp: Date.parse(`${date}T${time}Z`) };
}

/** Pauses, resumes or deletes `supplement` at the start of `date`. */
export function changeStatusOn(
  supplement: SupplementWithStock,
  date: string,
  status: SupplementStatus,
): SupplementWithStock {
  return {
    ...supplement,
    ...changeSupplementStatus(
      supplement,
      status,
      buildClockReading(date, '00:00'),
    ),
  };
}

export function listSlotIds({ revisions }: Supplement): string[] {
  return uniq(
    revisions.flatMap(({ schedule }) =>
      listDoseSlots(schedule).map(({ id }) => id),
    ),
  );
}

/** A supplement with one nutrient, whose id is also its default name. */
export function buildSingleNutrientSupplement(
  nutrientId: string,
  milligrams: string,
  options: SupplementOptions = {},
): SupplementWithStock {
  return buildSupplement({
    name: nutrientId,
    nutrients: [buildNutrientAmount(nutrientId, milligrams, 'mg')],
    ...options,
  });
}

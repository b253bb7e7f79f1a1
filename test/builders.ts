import { keyBy, uniq } from 'es-toolkit/array';
import { mapValues, omit, pick } from 'es-toolkit/object';
import { buildMonthIndex } from '../src/domain/adherence/adherenceIndex';
import { getMonth, listDates } from '../src/domain/common/localDate';
import { changeSupplementStatus } from '../src/domain/schedule/pauses';
import { listDoseSlots } from '../src/domain/schedule/phases';
import { UNCOUNTED_STOCK } from '../src/domain/stock/stockCounts';
import { getRevisionOnDate } from '../src/domain/supplements/revisions';
import { EMPTY_STATE } from '../src/storage/emptyState';
import { BACKUP_SLICE_NAMES } from '../src/storage/rowDescriptors';
import type { AdherenceSource } from '../src/types/adherence.type';
import type { DoseLog, History } from '../src/types/history.type';
import type { ClockReading } from '../src/types/primitive.type';
import { INITIAL_SAFETY_FIELDS, type Profile } from '../src/types/profile.type';
import type {
  DoseSlot,
  LaterPhase,
  Phase,
  Schedule,
} from '../src/types/schedule.type';
import { stockSchema, type Stock } from '../src/types/stock.type';
import type {
  NutrientAmount,
  RevisionContent,
  Supplement,
  SupplementRevision,
  SupplementStatus,
} from '../src/types/supplement.type';
import type { UserData } from '../src/types/userData.type';

/** A Monday. Tests run on this date unless they pass another. */
export const DEFAULT_DATE = '2027-01-11';

const STOCK_FIELD_NAMES = stockSchema.keyof().options;

let idCount = 0;

function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Female and 30 years old throughout 2027 until 31 December. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    birthDate: '1996-12-31',
    sex: 'female',
    lifeStage: 'none',
    theme: 'system',
    disclaimerAcceptedAt: Date.parse('2026-01-01'),
    remindersOn: true,
    followUpMinutes: null,
    lowStockAlertsOn: true,
    namesInNotificationsOn: false,
    ...INITIAL_SAFETY_FIELDS,
    lastBackupDate: null,
    backupNoticeDismissedOn: null,
    visitQuestions: '',
    ...overrides,
  };
}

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

/** By default: the supplement's first slot, taken as planned, in UTC. */
export function buildDoseLog(
  supplement: SupplementWithStock,
  plannedDate: string,
  overrides: Partial<DoseLog> = {},
): DoseLog {
  const revision = getRevisionOnDate(supplement, plannedDate);
  const doseSlot = revision.schedule?.doseSlots[0];
  const timestamp = Date.parse(`${plannedDate}T${doseSlot?.time ?? '12:00'}Z`);
  return {
    id: createId('log'),
    supplementId: supplement.id,
    doseSlotId: doseSlot?.id ?? null,
    revisionIndex: supplement.revisions.indexOf(revision),
    plannedDate,
    status: 'taken',
    takenAt: overrides.status === 'skipped' ? null : timestamp,
    utcOffsetMinutes: 0,
    units: doseSlot?.units ?? '1',
    deductedUnits: '0',
    createdAt: timestamp,
    ...overrides,
  };
}

/** One taken log of the supplement's first slot per date. Both bounds are inclusive. */
export function buildDailyDoseLogs(
  supplement: SupplementWithStock,
  startDate: string,
  endDate: string,
): DoseLog[] {
  return listDates({ startDate, endDate }).map(date =>
    buildDoseLog(supplement, date),
  );
}

export function buildHistory(doseLogs: DoseLog[]): History {
  const history: History = {};
  for (const doseLog of doseLogs) {
    const historyMonth = (history[getMonth(doseLog.plannedDate)] ??= {});
    historyMonth[doseLog.plannedDate] ??= { doseLogs: [], stockEvents: [] };
    historyMonth[doseLog.plannedDate]!.doseLogs.push(doseLog);
  }
  return history;
}

export function buildAdherenceSource(
  supplements: SupplementWithStock[],
  doseLogs: DoseLog[] = [],
): AdherenceSource {
  const history = buildHistory(doseLogs);
  return {
    supplements,
    getMonthIndex: month =>
      buildMonthIndex(month, history[month] ?? {}, supplements),
  };
}

export interface UserDataOptions {
  profile?: Partial<Profile>;
  supplements?: SupplementWithStock[];
  doseLogs?: DoseLog[];
}

export function buildUserData({
  profile,
  supplements = [],
  doseLogs = [],
}: UserDataOptions = {}): UserData {
  const supplementsById = keyBy(supplements, ({ id }) => id);
  return {
    ...pick(EMPTY_STATE, BACKUP_SLICE_NAMES),
    profile: buildProfile(profile),
    supplements: mapValues(supplementsById, supplement =>
      omit(supplement, STOCK_FIELD_NAMES),
    ),
    stocks: mapValues(supplementsById, supplement =>
      pick(supplement, STOCK_FIELD_NAMES),
    ),
    history: buildHistory(doseLogs),
  };
}

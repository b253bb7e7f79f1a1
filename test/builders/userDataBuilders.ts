import { keyBy } from 'es-toolkit/array';
import { mapValues, omit, pick } from 'es-toolkit/object';
import { buildMonthIndex } from '../../src/domain/adherence/adherenceIndex';
import { getMonth, listDates } from '../../src/domain/common/localDate';
import { getRevisionOnDate } from '../../src/domain/supplements/revisions';
import { EMPTY_STATE } from '../../src/storage/emptyState';
import { BACKUP_SLICE_NAMES } from '../../src/storage/rowDescriptors';
import type { AdherenceSource } from '../../src/types/adherence.type';
import type { DoseLog, History } from '../../src/types/history.type';
import {
  INITIAL_SAFETY_FIELDS,
  type Profile,
} from '../../src/types/profile.type';
import { stockSchema } from '../../src/types/stock.type';
import type { UserData } from '../../src/types/userData.type';
import { createId } from './createId';
import type { SupplementWithStock } from './supplementBuilders';

const STOCK_FIELD_NAMES = stockSchema.keyof().options;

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

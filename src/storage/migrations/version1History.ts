import { partition } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import {
  addDays,
  getMonthRange,
  listDates,
} from '../../domain/common/localDate';
import { listScheduledDoses } from '../../domain/doses/doses';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import type {
  DoseLog,
  HistoryMonth,
  MonthIndex,
} from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { StockEvent } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import type {
  Version1DoseLog,
  Version1HistoryMonth,
  Version1MonthIndex,
  Version1StockEvent,
} from './version1Schemas';

// Converts history from format version 1. A month can be converted long after the
// supplements, so the result depends only on their migrated revisions and past pauses.

/** `supplement` without the revisions that were added after its migration. */
function omitPostMigrationRevisions(supplement: Supplement): Supplement {
  return {
    ...supplement,
    revisions: supplement.revisions.filter(
      ({ createdAt }) => createdAt === null,
    ),
  };
}

/**
 * Version 1 did not count a log whose slot was not due, nor the skip of an
 * optional slot. Such a log loses its slot, so that its day keeps its status.
 */
function convertDoseLog(
  doseLog: Version1DoseLog,
  supplement: Supplement,
): DoseLog {
  const { plannedDate, doseSlotId, status } = doseLog;
  const dose = listScheduledDoses([supplement], plannedDate).find(
    ({ id }) => id === doseSlotId,
  );
  const wasCounted = dose && (status === 'taken' || !dose.isOptional);
  return {
    ...doseLog,
    doseSlotId: wasCounted ? doseSlotId : null,
    revisionIndex: supplement.revisions.indexOf(
      getRevisionOnDate(supplement, plannedDate),
    ),
  };
}

/** A change of unit was counted at once, but could take effect on the next date. */
function convertStockEvent(
  event: Version1StockEvent,
  date: LocalDate,
  supplement: Supplement,
): StockEvent {
  const unitDate = event.reason === 'adjust' ? addDays(date, 1) : date;
  return {
    ...event,
    unitLabel: getRevisionOnDate(supplement, unitDate).servingUnitLabel,
    resultingUnits: null,
  };
}

/** `supplements` are the converted ones, by id. Throws when a record names another. */
export function convertHistoryMonth(
  historyMonth: Version1HistoryMonth,
  supplements: Record<string, Supplement>,
): HistoryMonth {
  const migratedSupplements = mapValues(
    supplements,
    omitPostMigrationRevisions,
  );
  const getSupplement = ({
    supplementId,
  }: {
    supplementId: string;
  }): Supplement => {
    const supplement = migratedSupplements[supplementId];
    if (!supplement) {
      throw new Error(
        `A history record has the unknown supplementId "${supplementId}"`,
      );
    }
    return supplement;
  };
  return mapValues(historyMonth, ({ doseLogs, stockEvents }, date) => ({
    doseLogs: doseLogs.map(doseLog =>
      convertDoseLog(doseLog, getSupplement(doseLog)),
    ),
    stockEvents: stockEvents.map(event =>
      convertStockEvent(event, date, getSupplement(event)),
    ),
  }));
}

/** Derives the counts from the bit masks alone, so that no history row has to be readable. */
export function convertMonthIndex(
  takenDaysById: Version1MonthIndex,
  month: LocalMonth,
  supplements: readonly Supplement[],
): MonthIndex {
  const days = listDates(getMonthRange(month)).map((date, dayIndex) => {
    const takenIds = Object.entries(takenDaysById)
      .filter(([, takenDays]) => takenDays & (1 << dayIndex))
      .map(([id]) => id);
    const [takenDoses, otherDoses] = partition(
      listScheduledDoses(supplements, date),
      ({ id }) => takenIds.includes(id),
    );
    return {
      takenCount: takenDoses.length,
      dueCount:
        takenDoses.length +
        otherDoses.filter(({ isOptional }) => !isOptional).length,
      hasExtraDose: takenIds.length > takenDoses.length,
    };
  });
  const hasTakenDose = ({ id, revisions }: Supplement): boolean =>
    id in takenDaysById ||
    revisions.some(({ schedule }) =>
      schedule?.doseSlots.some(doseSlot => doseSlot.id in takenDaysById),
    );
  return {
    takenCounts: days.map(({ takenCount }) => takenCount),
    dueCounts: days.map(({ dueCount }) => dueCount),
    extraDoseDays: days.flatMap(({ hasExtraDose }, dayIndex) =>
      hasExtraDose ? [dayIndex + 1] : [],
    ),
    takenSupplementIds: supplements
      .filter(hasTakenDose)
      .map(({ id }) => id)
      .sort(),
  };
}

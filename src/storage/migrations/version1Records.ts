import { keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { getHistoryDay } from '../../domain/common/historyDays';
import { addDays, getLaterDate, getMonth } from '../../domain/common/localDate';
import { toLocalDateTime, toTimestamp } from '../../domain/common/localTime';
import { listDueSlots } from '../../domain/schedule/dueDays';
import { UNCOUNTED_STOCK } from '../../domain/stock/stockCounts';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import type { History } from '../../types/history.type';
import type {
  ClockReading,
  LocalDate,
  Timestamp,
} from '../../types/primitive.type';
import type { Stock } from '../../types/stock.type';
import type { Pause, Supplement } from '../../types/supplement.type';
import type { UserData } from '../../types/userData.type';
import { convertProfile } from './version1Profile';
import type {
  Version1Profile,
  Version1Stock,
  Version1Supplement,
} from './version1Schemas';

// Converts the records of format version 1, for both stored rows and backups.

/** Version 1 stored a pause or deletion as a revision with that status. */
function listPauses({ revisions }: Version1Supplement): Pause[] {
  const pauses: Pause[] = [];
  for (const { status, effectiveFrom } of revisions) {
    const openPause = pauses.find(({ endDate }) => endDate === null);
    if (status !== 'active' && !openPause) {
      pauses.push({
        startDate: effectiveFrom,
        endDate: null,
        changedOn: effectiveFrom,
      });
    } else if (status === 'active' && openPause) {
      openPause.endDate = addDays(effectiveFrom, -1);
      openPause.changedOn = effectiveFrom;
    }
  }
  return pauses;
}

function convertSupplement(source: Version1Supplement): Supplement {
  const supplement: Supplement = {
    ...pick(source, [
      'id',
      'catalogId',
      'name',
      'notes',
      'tint',
      'remindersOn',
      'archivedAt',
      'createdAt',
      'updatedAt',
    ]),
    brand: '',
    barcode: null,
    revisions: source.revisions.map(({ status, ...revision }) => ({
      ...revision,
      effectiveUntil: null,
      createdAt: null,
    })),
    pauses: listPauses(source),
    optionalSlots: [],
    addedOn:
      source.activations[0]?.date ?? toLocalDateTime(source.createdAt, 0).date,
  };
  const optionalSlots = source.activations.flatMap(activation =>
    listDueSlots(supplement, activation.date)
      .filter(({ time }) => time < activation.time)
      .map(({ time }) => ({ date: activation.date, time })),
  );
  return { ...supplement, optionalSlots };
}

export function convertSupplements(
  sources: readonly Version1Supplement[],
): Record<string, Supplement> {
  return keyBy(sources.map(convertSupplement), ({ id }) => id);
}

/**
 * Version 1 stored only the date of a count. Its instant is that of the count's
 * event, or, for a count that left no event, the start of that date.
 */
function findCountInstant(
  supplementId: string,
  countDate: LocalDate,
  history: History,
): Timestamp {
  const { doseLogs, stockEvents } = getHistoryDay(history, countDate);
  const countEvent = stockEvents.findLast(
    event => event.supplementId === supplementId && event.reason === 'adjust',
  );
  const nearbyLog =
    doseLogs[0] ??
    Object.values(history[getMonth(countDate)] ?? {}).flatMap(
      day => day.doseLogs,
    )[0];
  const timeZone = {
    getUtcOffsetMinutes: (): number => nearbyLog?.utcOffsetMinutes ?? 0,
  };
  return (
    countEvent?.at ?? toTimestamp({ date: countDate, time: '00:00' }, timeZone)
  );
}

function convertStock(
  source: Version1Supplement & Version1Stock,
  history: History,
): Stock {
  const { id, stockUnits, lowStockDays, lastRefill, lastCountDate } = source;
  return {
    stockUnits,
    lowStockDays,
    lowStockServings: UNCOUNTED_STOCK.lowStockServings,
    lastRefill: lastRefill && {
      ...lastRefill,
      unitLabel: getRevisionOnDate(convertSupplement(source), lastRefill.date)
        .servingUnitLabel,
    },
    countedAt:
      lastCountDate === null
        ? null
        : findCountInstant(id, lastCountDate, history),
    pack: null,
  };
}

function getLastChange(timestamps: Timestamp[]): ClockReading | null {
  const timestamp = Math.max(...timestamps);
  return timestamps.length > 0
    ? { timestamp, now: toLocalDateTime(timestamp, 0) }
    : null;
}

export interface Version1Records {
  profile: Version1Profile;
  supplements: (Version1Supplement & Version1Stock)[];
}

/**
 * `history` is already converted. It needs only the months in which stock was last counted.
 * `usageDates` are dates on which version 1 is known to have run.
 */
export function convertUserData(
  { profile, supplements }: Version1Records,
  history: History,
  usageDates: readonly LocalDate[],
): UserData {
  const convertedSupplements = convertSupplements(supplements);
  const stocks = Object.fromEntries(
    supplements.map(source => [source.id, convertStock(source, history)]),
  );
  const lastUsageDate = [
    profile.disclaimerAcceptedAt,
    ...supplements.map(({ updatedAt }) => updatedAt),
  ]
    .map(timestamp => toLocalDateTime(timestamp, 0).date)
    .concat(usageDates)
    .reduce(getLaterDate);
  return {
    profile: convertProfile(
      profile,
      Object.values(convertedSupplements),
      lastUsageDate,
    ),
    supplements: convertedSupplements,
    stocks,
    lastChange: getLastChange([
      ...supplements.map(({ updatedAt }) => updatedAt),
      ...Object.values(stocks).flatMap(({ countedAt }) => countedAt ?? []),
    ]),
    missingRecords: [],
    history,
  };
}

import type { NutrientAmount } from '../../../types/supplement.type';
import { matchesPercent, selectDailyValueTables } from '../checks/dailyValues';
import {
  isIdentifyingPercent,
  listPercents,
  type PrintedPercent,
} from '../text/percents';
import { listQuantities } from '../text/quantities';
import { listAmounts } from './linkScores';
import type { PhotoRow } from './photoRows';

/** The amount in the cells of `end`, read as the nutrient that `start` names. */
function listJoinedAmounts(start: PhotoRow, end: PhotoRow): NutrientAmount[] {
  const [quantity] = listQuantities(end.cellText);
  return start.nutrientId && quantity
    ? listAmounts(start.nutrientId, quantity)
    : [];
}

function listIdentifyingPercents({ cellText }: PhotoRow): PrintedPercent[] {
  return listPercents(cellText).filter(isIdentifyingPercent);
}

/** Maps each of `starts` to its end. Rows that fit each other's ends, such as two of 100%, pair in order. */
function pairRows(
  starts: readonly PhotoRow[],
  ends: readonly PhotoRow[],
): Map<PhotoRow, PhotoRow> {
  const tables = selectDailyValueTables(
    ends.map(end => ({
      readings: starts.flatMap(start => listJoinedAmounts(start, end)),
      percents: listIdentifyingPercents(end),
    })),
  );
  const candidates = starts.map(start => ({
    start,
    ends: ends.filter(end =>
      listJoinedAmounts(start, end).some(amount =>
        matchesPercent(amount, listIdentifyingPercents(end), tables),
      ),
    ),
  }));
  const endsByStart = new Map<PhotoRow, PhotoRow>();
  for (const candidate of candidates) {
    const overlappingCandidates = candidates.filter(other =>
      other.ends.some(end => candidate.ends.includes(end)),
    );
    const end = candidate.ends[overlappingCandidates.indexOf(candidate)];
    if (end && overlappingCandidates.length === candidate.ends.length) {
      endsByStart.set(candidate.start, end);
    }
  }
  return endsByStart;
}

/**
 * Completes the rows that wrap around a bottle: a name without cells takes the cells
 * without a name, in another photo, whose percentage confirms them for that nutrient.
 */
export function joinWrappedRows(photos: readonly PhotoRow[][]): PhotoRow[][] {
  const endsByStart = new Map(
    photos.flatMap(photo => [
      ...pairRows(
        photo.filter(row => row.nutrientId && !row.cellText),
        photos
          .filter(other => other !== photo)
          .flat()
          .filter(row => !row.nutrientId && row.cellText),
      ),
    ]),
  );
  const usedEnds = new Set(endsByStart.values());
  return photos.map(photo =>
    photo
      .filter(row => !usedEnds.has(row))
      .map(row => ({
        ...row,
        cellText: endsByStart.get(row)?.cellText ?? row.cellText,
      })),
  );
}

import { listPercents } from '../text/percents';
import { listQuantities } from '../text/quantities';
import { isConfirmedQuantity } from './linkScores';
import type { PhotoRow } from './photoRows';

/** A lower percentage agrees with the daily value of too many nutrients. */
const MIN_IDENTIFYING_PERCENT = 3;

function isSameRow({ nutrientId }: PhotoRow, { cellText }: PhotoRow): boolean {
  const [quantity] = listQuantities(cellText);
  const percents = listPercents(cellText).filter(
    ({ value }) => Number(value) >= MIN_IDENTIFYING_PERCENT,
  );
  return (
    nutrientId !== null &&
    quantity !== undefined &&
    isConfirmedQuantity(nutrientId, quantity, percents)
  );
}

/** Maps each of `starts` to its end. Rows that fit each other's ends, such as two of 100%, pair in order. */
function pairRows(
  starts: readonly PhotoRow[],
  ends: readonly PhotoRow[],
): Map<PhotoRow, PhotoRow> {
  const candidates = starts.map(start => ({
    start,
    ends: ends.filter(end => isSameRow(start, end)),
  }));
  const endsByStart = new Map<PhotoRow, PhotoRow>();
  for (const candidate of candidates) {
    const rivals = candidates.filter(other =>
      other.ends.some(end => candidate.ends.includes(end)),
    );
    const end = candidate.ends[rivals.indexOf(candidate)];
    if (end && rivals.length === candidate.ends.length) {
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

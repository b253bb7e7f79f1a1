import { isMacronutrientName } from '../names/nutrientNames';
import type { NutrientRow } from '../rows/nutrientRows';
import type { LabelRow } from '../rows/rows';
import { isIdentifyingPercent } from '../text/percents';
import type { DailyValueTable } from './dailyValues';
import { assignNutrient, findConfirmedReading } from './unknownNames';

/** The order of a Supplement Facts panel. */
const PANEL_ORDER = [
  'vitamin-a',
  'vitamin-c',
  'vitamin-d',
  'vitamin-e',
  'vitamin-k',
  'thiamin',
  'riboflavin',
  'niacin',
  'vitamin-b6',
  'folate',
  'vitamin-b12',
  'biotin',
  'pantothenic-acid',
  'choline',
  'calcium',
  'iron',
  'phosphorus',
  'iodine',
  'magnesium',
  'zinc',
  'selenium',
  'copper',
  'manganese',
  'chromium',
  'molybdenum',
  'chloride',
  'sodium',
  'potassium',
];

/** How far in `PANEL_ORDER` a row may be from its only confirmed neighbor. */
const MAX_NEIGHBOR_DISTANCE = 4;

/** Three whole words, which are more than any name of `PANEL_ORDER` has. */
const LEGIBLE_OTHER_NAME = /^[A-Z][a-z]{2,}(?: [A-Za-z][a-z]{2,}){2,}$/;

/**
 * The only nutrient that `fitsRow` among those that a panel lists between `previousId` and `nextId`.
 * One neighbor is too little evidence to choose among several.
 */
function selectIdByOrder(
  fitsRow: (nutrientId: string) => boolean,
  previousId: string | undefined,
  nextId: string | undefined,
): string | undefined {
  const hasBothNeighbors = previousId !== undefined && nextId !== undefined;
  if (!previousId && !nextId) {
    return undefined;
  }
  const canPrecede = (firstId: string, secondId: string): boolean => {
    const distance =
      PANEL_ORDER.indexOf(secondId) - PANEL_ORDER.indexOf(firstId);
    return (
      distance > 0 && (hasBothNeighbors || distance <= MAX_NEIGHBOR_DISTANCE)
    );
  };
  const ids = PANEL_ORDER.filter(
    id =>
      (!previousId || canPrecede(previousId, id)) &&
      (!nextId || canPrecede(id, nextId)) &&
      fitsRow(id),
  );
  const isUnique =
    ids.length === 1 &&
    (hasBothNeighbors || PANEL_ORDER.filter(fitsRow).length === 1);
  return isUnique ? ids[0] : undefined;
}

function hasIdentifyingCells(row: LabelRow): boolean {
  return (
    row.source === 'photo' &&
    Boolean(row.quantities[0]?.unit) &&
    row.percents.some(isIdentifyingPercent) &&
    !isMacronutrientName(row.baseName) &&
    !LEGIBLE_OTHER_NAME.test(row.baseName)
  );
}

/**
 * Adds to `nutrientRows` each photographed row with an illegible name whose amount and
 * percentage fit exactly one of the nutrients that belong between its confirmed neighbors.
 */
export function addRowsByOrder(
  rows: readonly LabelRow[],
  nutrientRows: readonly NutrientRow[],
  tables: readonly DailyValueTable[],
): NutrientRow[] {
  const identifiableRows = rows.filter(hasIdentifyingCells);
  const ownRows = identifiableRows.map(({ index }) =>
    nutrientRows.find(row => row.index === index && !row.isEmbedded),
  );
  const confirmedIds = ownRows.map(row =>
    row &&
    PANEL_ORDER.includes(row.nutrientId) &&
    row.nameMatch !== 'ambiguous' &&
    findConfirmedReading(row, row.nutrientId, tables)
      ? row.nutrientId
      : undefined,
  );
  let result = [...nutrientRows];
  for (const [index, row] of identifiableRows.entries()) {
    if (confirmedIds[index] || ownRows[index]?.nameMatch === 'exact') {
      continue;
    }
    const nutrientId = selectIdByOrder(
      id => findConfirmedReading(row, id, tables) !== undefined,
      confirmedIds.slice(0, index).filter(Boolean).at(-1),
      confirmedIds.slice(index).find(Boolean),
    );
    if (!nutrientId || confirmedIds.includes(nutrientId)) {
      continue;
    }
    confirmedIds[index] = nutrientId;
    // The percentage cannot confirm both the name and doubtful digits.
    const nameMatch = row.needsConfirmation ? 'ambiguous' : 'similar';
    result = [
      ...result.filter(
        other =>
          other !== ownRows[index] &&
          (other.nutrientId !== nutrientId || other.quantities.length > 0),
      ),
      assignNutrient(row, nutrientId, nameMatch),
    ];
  }
  return result;
}

import { uniq } from 'es-toolkit/array';
import type { AmountQuestion } from '../../../types/label.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import { NUTRIENTS } from '../../nutrients/nutrients';
import { listResemblingNames } from '../names/misreadNames';
import {
  identifyNutrient,
  isMacronutrientName,
  isSubstance,
  listMentionedNutrientIds,
} from '../names/nutrientNames';
import {
  matchTerms,
  splitLabelWords,
  type NutrientTerm,
} from '../names/nutrientTerms';
import { listSimilarNutrientIds } from '../names/similarNames';
import type { NutrientRow } from '../rows/nutrientRows';
import { parseMeasuredIngredient } from '../rows/otherIngredients';
import type { LabelRow } from '../rows/rows';
import { isIdentifyingPercent } from '../text/percents';
import { hasDailyValue, type DailyValueTable } from './dailyValues';
import { createAmountQuestion } from './questions';
import { convertToServing, getEvidence, listReadings } from './readings';

/** A vitamin's name after a brand or stray letters. */
const TRAILING_VITAMIN = /vitamin \w{1,3}$/i;
/** The first word of a row whose brackets are damaged, with a vitamin's letter and number. */
const LEADING_NAME = /^\S+(?: \w{1,3}\b)?/;

export function assignNutrient(
  row: LabelRow,
  nutrientId: string,
  nameMatch: NutrientRow['nameMatch'],
): NutrientRow {
  return {
    ...row,
    nutrientId,
    nameMatch,
    isForm: nameMatch === 'mentioned',
    isEmbedded: false,
  };
}

export function findConfirmedReading(
  row: LabelRow,
  nutrientId: string,
  tables: readonly DailyValueTable[],
): NutrientAmount | undefined {
  return listReadings(assignNutrient(row, nutrientId, 'ambiguous')).find(
    reading => getEvidence(reading, row, tables) === 'confirmed',
  );
}

/** True when `namedRow` includes what a row named `term` states. One form does not include another. */
function includesTerm(
  namedRow: NutrientRow,
  term: NutrientTerm,
  name: string,
): boolean {
  const isTotal =
    !namedRow.isForm || (term.kind === 'name' && namedRow.percents.length > 0);
  return (
    namedRow.nutrientId === term.nutrientId &&
    (isTotal || namedRow.baseName === name)
  );
}

/** A vitamin or mineral whose amount is illegible. In text, a name without any number is a title or a blend's member. */
export function inferRowWithoutAmount(
  row: LabelRow,
  namedRows: readonly NutrientRow[],
): NutrientRow | null {
  const [name = '', ...numbers] = row.baseName.split(/ (?=\d)/);
  const isPhoto = row.source === 'photo';
  const hasPercent = row.percents.some(({ value }) => value !== '0');
  const isBareName = row.indentWidth === 0 && row.percents.length === 0;
  if (numbers.length === 0 && !hasPercent && !(isPhoto && isBareName)) {
    return null;
  }
  const term =
    identifyNutrient(name) ??
    (isPhoto && hasPercent
      ? matchTerms(splitLabelWords(row.text)).find(Boolean)
      : null);
  // In a photo, an indented row without a percentage may be another nutrient's form, misread.
  const coveringRows =
    isPhoto && hasPercent
      ? namedRows.filter(
          other => other.percents.length > 0 || other.indentWidth === 0,
        )
      : namedRows;
  if (
    !term ||
    isSubstance(term.nutrientId) ||
    coveringRows.some(namedRow => includesTerm(namedRow, term, name))
  ) {
    return null;
  }
  return assignNutrient(row, term.nutrientId, 'exact');
}

/** The nutrient whose name follows another row's in text without line breaks: `Parsley Boron (as boron citrate)`. */
function findTrailingNutrientId(
  { baseName, notes, source }: LabelRow,
  listedIds: ReadonlySet<string>,
): string | undefined {
  const vitaminName =
    source === 'photo' && TRAILING_VITAMIN.exec(baseName)?.[0];
  const nutrientId = identifyNutrient(
    vitaminName || baseName.slice(baseName.lastIndexOf(' ') + 1),
  )?.nutrientId;
  return notes
    .flatMap(listMentionedNutrientIds)
    .find(id => id === nutrientId && !isSubstance(id) && !listedIds.has(id));
}

/** The nutrients that the name of a photo's `row` resembles, when its percentage can tell them from other ingredients. */
function listResemblingIds({
  source,
  percents,
  baseName,
  text,
}: LabelRow): string[] {
  const name = baseName || (LEADING_NAME.exec(text)?.[0] ?? '');
  return source === 'photo' && percents.some(isIdentifyingPercent)
    ? listResemblingNames(name).map(({ nutrientId }) => nutrientId)
    : [];
}

/**
 * Assigns a row with an unknown name to the nutrient that its name resembles or
 * mentions, preferring one that its percentage confirms. `listedIds` are excluded.
 */
export function inferNutrientRow(
  row: LabelRow,
  tables: readonly DailyValueTable[],
  listedIds: ReadonlySet<string>,
): NutrientRow | null {
  if (isMacronutrientName(row.baseName)) {
    return null;
  }
  const similarIds = listSimilarNutrientIds(row.baseName).filter(
    id => !listedIds.has(id),
  );
  const mentionedIds =
    row.percents.length > 0
      ? listMentionedNutrientIds(row.text).filter(id => !listedIds.has(id))
      : [];
  const [confirmedId, ...otherConfirmedIds] = uniq([
    ...similarIds,
    ...mentionedIds,
    ...listResemblingIds(row).filter(id => !listedIds.has(id)),
  ]).filter(id => findConfirmedReading(row, id, tables));
  if (confirmedId && otherConfirmedIds.length === 0) {
    return assignNutrient(
      row,
      confirmedId,
      mentionedIds.includes(confirmedId) ? 'mentioned' : 'similar',
    );
  }
  const nutrientId =
    confirmedId ??
    similarIds.find(id => mentionedIds.includes(id)) ??
    similarIds[0] ??
    findTrailingNutrientId(row, listedIds);
  return nutrientId ? assignNutrient(row, nutrientId, 'ambiguous') : null;
}

/** Offers each nutrient outside `listedIds` whose daily value fits the amount and percentage of `row`. */
export function createUnknownNameQuestion(
  row: LabelRow,
  tables: readonly DailyValueTable[],
  listedIds: ReadonlySet<string>,
): AmountQuestion {
  return createAmountQuestion({
    reason: 'unclearLine',
    nutrientId: null,
    lineText: row.text,
    percent: row.percents[0]?.value,
    nutrientAnswers: NUTRIENTS.filter(
      ({ id }) => !listedIds.has(id) && hasDailyValue(id, tables),
    )
      .flatMap(
        ({ id }) => findConfirmedReading(row, id, tables.slice(0, 1)) ?? [],
      )
      .map(reading => ({
        kind: 'alternative',
        nutrient: convertToServing(reading, row),
      })),
    ingredient: parseMeasuredIngredient(row),
  });
}

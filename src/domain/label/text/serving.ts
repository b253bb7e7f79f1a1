import { uniq, uniqWith } from 'es-toolkit/array';
import type { Decimal } from '../../../types/primitive.type';
import { findPanelStartIndex } from './boilerplate';
import {
  ADJECTIVES,
  startsWithMeasure,
  COUNT,
  isSameMeasure,
  listMeasures,
  MEASURE,
  parseBasis,
  parseCounts,
  SERVING_UNIT,
  type Measure,
} from './measures';
import {
  createAlternation,
  createWordPattern,
  WORD_END,
  WORDING,
} from './wording';

/** What a label says about its serving. */
export interface ServingStatements {
  /** Each distinct serving size: several for a range or for sizes by age. */
  sizes: Measure[];
  /** Every measure of the serving size: the scoop and the grams of `1 scoop (5 g)`. */
  equivalentSizes: Measure[];
  /** What each column heading says that its amounts describe. Null is `per serving`. */
  headingBases: (Measure | null)[];
  servingsPerContainer: Decimal | null;
}

interface ServingExtraction {
  statements: ServingStatements;
  unparsedLines: string[];
  /** The input without its serving statements. */
  remainingText: string;
  /** The index in `remainingText` at which the panel starts. */
  panelStartIndex: number;
}

const SERVINGS = createWordPattern(WORDING.servings);
const PER = createWordPattern(WORDING.per);
const EACH = createWordPattern(WORDING.each);
const CONTAINS = createWordPattern(WORDING.contains);
/** The end of an amount in a unit that only nutrients have. */
const NUTRIENT_AMOUNT = new RegExp(
  `\\d *${createAlternation(WORDING.amountUnits.mg, WORDING.amountUnits.mcg, WORDING.amountUnits.IU)}${WORD_END}`,
  'i',
);
/** The punctuation between a caption and its count, and an optional `about`. */
const CAPTION_END = '[\\s:,;*=-]{0,6}(?:(?:about|approx[a-z.]{0,7}|~) *)?';
/** The rest of a line, when it is short and holds no heading and no nutrient amount. */
const LINE_REMAINDER = `(?:(?!servings?\\b|amount|${NUTRIENT_AMOUNT.source})[^\\n]){0,120}?(?=\\n|$|servings?\\b|amount|${PER} 100)`;
const BRACKETED_TEXT = ' *\\([^()\\n]{1,40}\\)';

const LEADING_COUNT = new RegExp(`^${COUNT}`, 'i');
/** `Serving Size: 1 Scoop (5 g)`. Group 1 is the text after the caption. */
const SERVING_SIZE_STATEMENT = new RegExp(
  `${createWordPattern(WORDING.servingSizeCaptions)}${CAPTION_END}(?=${COUNT})(${MEASURE}(?:${BRACKETED_TEXT}){0,4}(?:(?= *(?:[\\d(/,;\\t]|(?:or|for|per|daily)\\b))${LINE_REMAINDER})?|${LINE_REMAINDER}|\\S+)`,
  'gi',
);
/** `Servings Per Container: About 30` (group 1) or `30 servings per container` (group 2). */
const SERVING_COUNT_STATEMENT = new RegExp(
  `${SERVINGS}\\s${PER}\\s${createWordPattern(WORDING.containers)}${CAPTION_END}(${COUNT})(?: servings)?|(?:about )?(${COUNT}) servings per container`,
  'gi',
);
/** `Amount per 2 Gummies`, `Per 100 g`, `Each Tablet Contains` or `2 capsules provide`, but not `Servings per packet`. */
const BASIS_HEADING = new RegExp(
  `(?:(?:amounts?\\s)?(?<!servings\\s)${PER}\\s|\\(?${EACH} |\\b(?=\\w+ \\S+ ${CONTAINS}))(?:${COUNT} *)?${ADJECTIVES}(?:${SERVINGS}|${SERVING_UNIT})\\)?(?:${BRACKETED_TEXT})?(?: ${CONTAINS})?(?: *:)?`,
  'gi',
);
/** Text that ends with a row's amount in grams, so that a basis after it is that row's. */
const ENDING_ROW_AMOUNT = new RegExp(`(?<!${PER})[ (]\\d[\\d.,]* *g $`, 'i');
/** Column headings that are only measures: `2 Capsules 8 Capsules`. */
const MEASURE_HEADINGS = /\d+ ([a-zß-ÿ]{4})[a-zß-ÿ]*(?:\s?\d+ \1[a-zß-ÿ]*)+/i;
/** Volumes that are not serving units. The label's equivalent in mL or spoons is used. */
const UNSUPPORTED_VOLUME = /oz\b|ounce|capful|dropper|\bcups?\b/i;
/** The most characters between a panel's title and its first amount that can hold headings. */
const MAX_HEADER_LENGTH = 600;

/** The measures of `sizeText` in its main unit. `5 g (1 scoop)` is taken by the scoop. */
function listServingSizes(sizeText: string): Measure[] {
  if (!startsWithMeasure(sizeText) && !UNSUPPORTED_VOLUME.test(sizeText)) {
    const countText = LEADING_COUNT.exec(sizeText)?.[0] ?? '';
    return parseCounts(countText).map(count => ({ count, unitLabel: null }));
  }
  const measures = listMeasures(sizeText);
  const mainMeasure =
    measures.find(({ unitLabel }) => unitLabel !== 'g') ?? measures[0];
  return measures.filter(
    ({ unitLabel }) => unitLabel === mainMeasure?.unitLabel,
  );
}

/** Reads only the text between the title and the first amount: a `per capsule` elsewhere is prose. */
function extractHeadingBases(
  text: string,
): Pick<ServingStatements, 'headingBases'> &
  Pick<ServingExtraction, 'remainingText' | 'panelStartIndex'> {
  const startIndex = findPanelStartIndex(text);
  const [header = ''] = text
    .slice(startIndex, startIndex + MAX_HEADER_LENGTH)
    .split(NUTRIENT_AMOUNT, 1);
  const headings = Array.from(header.matchAll(BASIS_HEADING))
    .filter(({ index }) => !ENDING_ROW_AMOUNT.test(header.slice(0, index)))
    .map(([heading]) => heading);
  const remainingHeader = headings.reduce(
    (result, heading) => result.replace(heading, '\n\n'),
    header,
  );
  const measureHeadings = MEASURE_HEADINGS.exec(remainingHeader)?.[0] ?? '';
  return {
    panelStartIndex: startIndex,
    headingBases: measureHeadings
      ? listMeasures(measureHeadings)
      : headings.map(parseBasis),
    remainingText:
      text.slice(0, startIndex) +
      remainingHeader.replace(MEASURE_HEADINGS, '\n\n') +
      text.slice(startIndex + header.length),
  };
}

export function extractServing(text: string): ServingExtraction {
  const sizeStatements = Array.from(
    text.matchAll(SERVING_SIZE_STATEMENT),
    ([statement, sizeText = '']) => ({
      statement,
      sizes: listServingSizes(sizeText),
      equivalentSizes: listMeasures(sizeText),
    }),
  );
  const textWithoutSize = text.replace(SERVING_SIZE_STATEMENT, '\n\n');
  const countMatches = Array.from(
    textWithoutSize.matchAll(SERVING_COUNT_STATEMENT),
  );
  const [servingCount = null, ...otherCounts] = uniq(
    countMatches.flatMap(([, countAfter, countBefore = '']) =>
      parseCounts(countAfter ?? countBefore),
    ),
  );
  const servingsPerContainer = otherCounts.length === 0 ? servingCount : null;
  const { headingBases, remainingText, panelStartIndex } = extractHeadingBases(
    textWithoutSize.replace(SERVING_COUNT_STATEMENT, '\n\n'),
  );
  return {
    statements: {
      sizes: uniqWith(
        sizeStatements.flatMap(({ sizes }) => sizes),
        isSameMeasure,
      ),
      equivalentSizes: sizeStatements.flatMap(
        ({ equivalentSizes }) => equivalentSizes,
      ),
      headingBases,
      servingsPerContainer,
    },
    unparsedLines: [
      ...sizeStatements
        .filter(({ sizes }) => !sizes[0]?.unitLabel)
        .map(({ statement }) => statement),
      ...(servingsPerContainer
        ? []
        : countMatches.map(([statement]) => statement)),
    ],
    remainingText,
    panelStartIndex,
  };
}

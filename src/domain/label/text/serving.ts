import type { ParsedLabel } from '../../../types/label.type';
import type { Decimal } from '../../../types/primitive.type';
import {
  SERVING_UNIT_LABELS,
  type ServingUnitLabel,
} from '../../../types/supplement.type';
import { addDecimals, divideDecimals, isZero } from '../../common/decimal';
import { parseNumber } from './quantities';

interface ServingExtraction {
  serving: Pick<
    ParsedLabel,
    'servingSize' | 'servingUnitLabel' | 'servingsPerContainer'
  >;
  unparsedLines: string[];
  /** The input without its serving statements. */
  remainingText: string;
}

interface Measure {
  count: Decimal | null;
  unitLabel: ServingUnitLabel | null;
}

const UNIT_SPELLINGS: Record<ServingUnitLabel, string> = {
  tablet: 'tablet|tab|caplet|wafer',
  lozenge: 'lozenge',
  capsule: 'capsule|(?:v|veg|vegi|veggie)?cap',
  softgel: '(?:soft|liquid)[ -]?gel(?:atin)?(?: capsule)?|gel ?cap',
  gummy: 'gumm(?:y|ie|i)(?: bear)?|chew',
  scoop: 'scoop',
  packet: 'packet|(?:stick )?pack|stick|sachet',
  g: 'gram|g',
  mL: 'milliliter|ml',
  drop: 'drop',
  spray: 'spray',
  teaspoon: 'teaspoon(?:ful)?|tsp',
  tablespoon: 'tablespoon(?:ful)?|tbsp?',
};
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);
const FRACTIONS = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4' };

/** `2`, `two`, `1 1/2` or `½`, and ranges such as `1-2`, which `parseCount` rejects. */
const COUNT = `(?:(?:\\d ?)?[½¼¾]|(?:\\d )?\\d/\\d|\\.?\\d{1,6}(?:[.,]\\d{1,4})?|\\b(?:${NUMBER_WORDS.join('|')})\\b)(?:(?: ?[-/] ?| to | or )(?:\\d{1,4}|two|three|four)|[ -]half)?`;
/** The punctuation between a caption and its count, and an optional `about`. */
const CAPTION_END = '[\\s:,;*-]{0,6}(?:(?:about|approx[a-z.]{0,7}|~) ?)?';
/** Any serving unit, with one group for each of `SERVING_UNIT_LABELS`. */
const UNIT = SERVING_UNIT_LABELS.map(
  label => `(${UNIT_SPELLINGS[label]})`,
).join('|');
/** A count, up to three adjectives and a unit: `2 Veg Capsules`. */
const MEASURE = `(${COUNT})(?: ?\\(\\d\\))? ?(?:[a-z][a-z.-]{0,19} ){0,3}?(?:${UNIT})(?:s|\\(s\\))?(?![a-z])\\.?`;
/** The rest of a line, when it is short and holds no heading and no nutrient amount. */
const LINE_REMAINDER =
  '(?:(?!servings?\\b|amount|\\d ?(?:m[ce]?g|[\\u00b5u]g|iu))[^\\n]){0,120}(?=\\n|$|servings?\\b|amount)';

/** All measures of a serving statement. */
const EVERY_MEASURE = new RegExp(MEASURE, 'gi');
/** The count of a statement whose unit is unknown. */
const LEADING_COUNT = new RegExp(`^${COUNT}`, 'i');
/** `Serving Size: 1 Scoop (5 g)`. Group 1 is the text after the caption. */
const SERVING_SIZE_STATEMENT = new RegExp(
  `serving\\ssize${CAPTION_END}(?=${COUNT})(${MEASURE}(?: ?\\([^()\\n]{1,40}\\)){0,3}(?:(?= ?(?:[\\d(/,;\\t]|(?:or|for|per|daily)\\b))${LINE_REMAINDER})?|${LINE_REMAINDER}|${COUNT})`,
  'gi',
);
/** A heading that also states the serving: `Amount per 2 Gummies`, `Each Tablet Contains`. Its groups are count and unit. */
const PER_UNIT_HEADING = new RegExp(
  `(?:amounts?\\sper|each(?= \\w{1,12} contains))\\s(?:(${COUNT}) )?(${UNIT})s?\\b(?: contains(?!:? \\d):?)?`,
  'gi',
);
/** `Servings Per Container: About 30` (group 1) or `30 servings per container` (group 2). */
const SERVING_COUNT_STATEMENT = new RegExp(
  `servings?\\sper\\s(?:container|bottle|package|bag|box|jar)${CAPTION_END}(${COUNT})(?: servings)?|(?:about )?(${COUNT}) servings per container`,
  'gi',
);
/** Volumes that are not serving units. The label's equivalent in mL or spoons is used. */
const UNSUPPORTED_VOLUME = /oz\b|ounce|capful|dropper|\bcups?\b/i;
/** `1/2` or `1 1/2`. */
const FRACTION = /^(?:(\d) +)?([1-3])\/([2-8])$/;

/** Returns null unless `text` is one number above 0. */
function parseCount(text: string): Decimal | null {
  const wordIndex = NUMBER_WORDS.indexOf(text.toLowerCase());
  if (wordIndex >= 0) {
    return String(wordIndex + 1);
  }
  const asciiText = Object.entries(FRACTIONS)
    .reduce((result, [symbol, ascii]) => result.replace(symbol, ascii), text)
    .trim();
  const [, integer = '0', numerator, denominator] =
    FRACTION.exec(asciiText) ?? [];
  const count =
    numerator && denominator
      ? addDecimals(integer, divideDecimals(numerator, denominator))
      : parseNumber(asciiText);
  return count === null || isZero(count) ? null : count;
}

/** Every measure of `text` in its main unit: more than one when sizes differ by age. */
function listServingSizes(text: string): Measure[] {
  const matches = Array.from(text.matchAll(EVERY_MEASURE));
  if (matches[0]?.index !== 0 && !UNSUPPORTED_VOLUME.test(text)) {
    const countText = LEADING_COUNT.exec(text)?.[0] ?? '';
    return [{ count: parseCount(countText), unitLabel: null }];
  }
  const measures = matches.map(([, countText = '', ...unitGroups]) => ({
    count: parseCount(countText),
    unitLabel: SERVING_UNIT_LABELS[unitGroups.findIndex(Boolean)] ?? null,
  }));
  // `5 g (1 scoop)` is taken by the scoop.
  const mainUnitLabel =
    measures.find(({ unitLabel }) => unitLabel !== 'g')?.unitLabel ?? 'g';
  return measures.filter(({ unitLabel }) => unitLabel === mainUnitLabel);
}

/** The measure that all of `measures` state, or null when they disagree or have no count. */
function getCommonMeasure(measures: readonly Measure[]): Measure | null {
  const [first] = measures;
  return first?.count &&
    measures.every(
      ({ count, unitLabel }) =>
        count === first.count && unitLabel === first.unitLabel,
    )
    ? first
    : null;
}

export function extractServing(text: string): ServingExtraction {
  const sizeMatches = Array.from(text.matchAll(SERVING_SIZE_STATEMENT));
  const headingMatches = Array.from(text.matchAll(PER_UNIT_HEADING));
  const textWithoutSize = text
    .replace(SERVING_SIZE_STATEMENT, '\n\n')
    .replace(PER_UNIT_HEADING, '\n\n');
  const countMatches = Array.from(
    textWithoutSize.matchAll(SERVING_COUNT_STATEMENT),
  );

  const size = getCommonMeasure(
    [
      ...sizeMatches.map(([, sizeText = '']) => sizeText),
      ...headingMatches.map(([, count = '1', unit]) => `${count} ${unit}`),
    ].flatMap(listServingSizes),
  );
  const servingCount = getCommonMeasure(
    countMatches.map(([, countAfter, countBefore = '']) => ({
      count: parseCount(countAfter ?? countBefore),
      unitLabel: null,
    })),
  );
  return {
    serving: {
      servingSize: size?.count ?? null,
      servingUnitLabel: size?.unitLabel ?? null,
      servingsPerContainer: servingCount?.count ?? null,
    },
    unparsedLines: [
      ...(size?.unitLabel ? [] : [...sizeMatches, ...headingMatches]),
      ...(servingCount ? [] : countMatches),
    ].map(([statement]) => statement),
    remainingText: textWithoutSize.replace(SERVING_COUNT_STATEMENT, '\n\n'),
  };
}

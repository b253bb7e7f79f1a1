import type { Decimal } from '../../../types/primitive.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import {
  divideDecimals,
  getMaxDecimal,
  getMinDecimal,
  isGreaterThan,
  isZero,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal';
import { parseNumber } from '../text/numbers';
import {
  convertAmount,
  listQuantities,
  removeQuantities,
} from '../text/quantities';

/** `dl-alpha`, also as text recognition misreads it (`dI`, `d1`), `all-rac` or `synthetic`. */
const SYNTHETIC_VITAMIN_E =
  /\bd[,-]?[li1][ -]{0,3}(?:alpha|α|a\b|toco)|\ball[ -]rac|\bsynthetic/i;
/** `d-alpha` or `RRR`. */
const NATURAL_VITAMIN_E = /\bd[ -]{0,3}(?:alpha|α|a\b)|\brrr\b/i;
/** Decides the form only when no stereochemical prefix does. */
const NATURAL_WORD = /\bnatural\b/i;

/** Provitamin A: beta-carotene and mixed carotenoids. */
export const CAROTENE = /carot[ei]n/i;
/** Sources of preformed vitamin A. */
export const PREFORMED = /retin|palmitate|acetate|liver|fish|preformed/i;
/** Shows that carotene may not be the only source: a number, `including`, or a bracket left open. */
const PARTIAL_SOURCE = /\d|\b(?:includ|contain|with\b|part)|^\([^)]*$/i;
/** Separates the sources in a note. A share may also start a source: `acetate 14% as carotene`. */
const SOURCE_SEPARATOR =
  /[;&/+]|,(?!\d{3})|\band\b| (?=[\d.]{1,5} ?% (?:as|from)\b)/i;
/** A percentage. Group 1 is its number. */
const SHARE_PERCENTAGE = /(\d[\d.]{0,7}) ?%/;

/** Null when `text` names neither form, or both. */
export function parseVitaminEForm(text: string): NutrientAmount['eForm'] {
  const isNatural = NATURAL_VITAMIN_E.test(text);
  if (SYNTHETIC_VITAMIN_E.test(text)) {
    return isNatural ? null : 'synthetic';
  }
  return isNatural || NATURAL_WORD.test(text) ? 'natural' : null;
}

/** The percentage of `total` that `source` states, directly or as an amount. */
function parseShare(source: string, total: NutrientAmount): Decimal | null {
  const percentText = SHARE_PERCENTAGE.exec(source)?.[1];
  if (percentText) {
    return parseNumber(percentText);
  }
  const [partAmount] = listQuantities(source).flatMap(({ amount, unit }) =>
    amount ? (convertAmount({ amount, unit }, total.unit) ?? []) : [],
  );
  return partAmount
    ? divideDecimals(multiplyDecimals(partAmount, '100'), total.amount)
    : null;
}

function listShares(
  sources: readonly string[],
  total: NutrientAmount,
): Decimal[] {
  return sources
    .flatMap(source => parseShare(source, total) ?? [])
    .filter(share => !isGreaterThan(share, '100'));
}

/**
 * The share of `total` that is carotene, from 0 to 100. An unknown share is 0,
 * so that the whole amount counts toward the UL.
 */
export function parseBetaCarotenePercent(
  total: NutrientAmount,
  notes: readonly string[],
  subRowTexts: readonly string[],
): Decimal {
  const sources = [
    ...notes.flatMap(note => note.split(SOURCE_SEPARATOR)),
    ...subRowTexts,
  ];
  const preformedSources = sources.filter(source => PREFORMED.test(source));
  const caroteneSources = sources.filter(
    source => CAROTENE.test(source) && !PREFORMED.test(source),
  );
  if (caroteneSources.length === 0) {
    return '0';
  }

  const [caroteneShare] = listShares(caroteneSources, total);
  const preformedShares = listShares(preformedSources, total);
  const remainingShare = getMaxDecimal(
    '0',
    subtractDecimals('100', sumDecimals(preformedShares)),
  );
  if (caroteneShare) {
    return getMinDecimal(caroteneShare, remainingShare);
  }
  if (preformedSources.length > 0) {
    return preformedShares.length === preformedSources.length
      ? remainingShare
      : '0';
  }
  const isSoleSource = notes.some(
    note => CAROTENE.test(note) && !PARTIAL_SOURCE.test(removeQuantities(note)),
  );
  return isSoleSource ? '100' : '0';
}

/**
 * Leaves the field out when it is 0. The share is not rounded: a third rounded to
 * 33.33% would put 10,000 IU of preformed vitamin A above the UL that it equals.
 */
export function setBetaCarotenePercent(
  nutrient: NutrientAmount,
  betaCarotenePercent: Decimal,
): NutrientAmount {
  const { betaCarotenePercent: _previousPercent, ...otherFields } = nutrient;
  return isZero(betaCarotenePercent)
    ? otherFields
    : { ...otherFields, betaCarotenePercent };
}

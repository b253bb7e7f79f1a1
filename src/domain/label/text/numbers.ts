import { compact, uniq } from 'es-toolkit/array';
import type { Decimal } from '../../../types/primitive.type';
import { normalizeDecimal } from '../../common/decimal';

/** `12`, `0.5`, `.5`, `1,234.5` or `5 000`. */
const DECIMAL_POINT_NUMBER =
  /^(?:0?|[1-9]\d*|[1-9]\d{0,2}(?:,\d{3}| 000)+)(?:\.\d+)?$/;
/** `2,5` or `0,125`, where the comma cannot separate thousands. */
const DECIMAL_COMMA_NUMBER = /^(?:\d+,(?!00)\d{1,2}|0,\d+)$/;
/** Thousands separators. */
const GROUP_SEPARATOR = /[, ]/g;
/** Two runs of digits around a separator, or a number that lost its separator after a leading zero. */
const TWO_PART_NUMBER = /^(\d+(?=[., ])|0)[.,]? ?(\d+)$/;
const RANGE = /^([\d.,]+)(?: ?- ?| to )([\d.,]+)$/;

/** Returns null when `text` is not exactly one number. */
export function parseNumber(text: string): Decimal | null {
  if (DECIMAL_COMMA_NUMBER.test(text)) {
    return normalizeDecimal(text.replace(',', '.'));
  }
  return text !== '' && DECIMAL_POINT_NUMBER.test(text)
    ? normalizeDecimal(text.replace(GROUP_SEPARATOR, ''))
    : null;
}

/** Every value that `text` can mean: 1400 and 1.4 for `1,400`, or both ends of a range. */
export function listNumberReadings(text: string): Decimal[] {
  const rangeEnds = RANGE.exec(text)?.slice(1);
  if (rangeEnds) {
    return compact(rangeEnds.map(parseNumber));
  }
  const [, leadingDigits, trailingDigits] = TWO_PART_NUMBER.exec(text) ?? [];
  if (!leadingDigits || !trailingDigits) {
    return compact([parseNumber(text)]);
  }
  const canBeGrouped = trailingDigits.length === 3 && leadingDigits !== '0';
  return uniq(
    compact([
      canBeGrouped && leadingDigits + trailingDigits,
      `${leadingDigits}.${trailingDigits}`,
    ]).map(normalizeDecimal),
  );
}

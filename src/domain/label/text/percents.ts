import { uniq } from 'es-toolkit/array';
import type { Decimal } from '../../../types/primitive.type';
import { listNumberReadings } from './numbers';

/** A percentage of a daily value. */
export interface PrintedPercent {
  value: Decimal;
  /** True for `<1%`. */
  isUpperBound: boolean;
  /** True for a photo's number in the percentage column whose `%` was not recognized. */
  isSignMissing?: boolean;
}

/** A lower percentage agrees with the daily value of too many nutrients. */
export const MIN_IDENTIFYING_PERCENT = 3;

/** Its groups are the bound's sign and the number, whose thousands may follow a space. */
const EVERY_PERCENT = /(< ?)?(\d{1,2} \d{3}|\d[\d.,]{0,8}) ?%/g;

/** A %DV whose sign is only in the column's heading, as on UK labels. */
const UNSIGNED_PERCENT = /^[\s_]+\d[\d,]{1,6}$/;
/** A whole number (group 1) that is alone after a photographed amount. */
const LONE_NUMBER = /^[\s_]+(\d{1,2},\d{3,4}|\d{1,5})[\s*†‡]*$/;

/** No label prints three decimals of a percent, so `3.433%` is 3433. */
export function listPercents(text: string): PrintedPercent[] {
  return Array.from(text.matchAll(EVERY_PERCENT)).flatMap(
    ([, boundSign, numberText = '']) => {
      const [value] = listNumberReadings(numberText);
      return value ? [{ value, isUpperBound: Boolean(boundSign) }] : [];
    },
  );
}

export function isIdentifyingPercent({
  value,
  isSignMissing,
}: PrintedPercent): boolean {
  return !isSignMissing && Number(value) >= MIN_IDENTIFYING_PERCENT;
}

/** The readings of `digits` when the `%` was lost, or read as one or two further digits: `2619` for 261%. */
function listUnsignedReadings(digits: string): PrintedPercent[] {
  const values = [
    digits,
    digits.replace(/96$|[05689]$/, ''),
    digits.replace(/[039][06]$/, ''),
  ];
  return uniq(values)
    .filter(value => /^(?:0|[1-9]\d*)$/.test(value))
    .map(value => ({ value, isUpperBound: false, isSignMissing: true }));
}

/** Text recognition often reads the first circle of `%` as a 9 as well: `5569%` for 556%. */
function listRecognizedReadings(percent: PrintedPercent): PrintedPercent[] {
  return /^\d+9$/.test(percent.value)
    ? [percent, { ...percent, value: percent.value.slice(0, -1) }]
    : [percent];
}

/** The percentages in `text`, which follows a row's amount. */
export function listCellPercents(text: string): PrintedPercent[] {
  return listPercents(text.replace(UNSIGNED_PERCENT, '$&%'));
}

/** Like `listCellPercents`, with each reading that recognized text allows. */
export function listRecognizedPercents(text: string): PrintedPercent[] {
  const loneNumber = LONE_NUMBER.exec(text)?.[1];
  return loneNumber
    ? listUnsignedReadings(loneNumber.replace(',', ''))
    : listPercents(text).flatMap(listRecognizedReadings);
}

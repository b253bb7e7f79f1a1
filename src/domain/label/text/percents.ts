import type { Decimal } from '../../../types/primitive.type';
import { listNumberReadings } from './numbers';

/** A percentage of a daily value. */
export interface PrintedPercent {
  value: Decimal;
  /** True for `<1%`. */
  isUpperBound: boolean;
}

/** Its groups are the bound's sign and the number, whose thousands may follow a space. */
const EVERY_PERCENT = /(< ?)?(\d{1,2} \d{3}|\d[\d.,]{0,8}) ?%/g;

/** No label prints three decimals of a percent, so `3.433%` is 3433. */
export function listPercents(text: string): PrintedPercent[] {
  return Array.from(text.matchAll(EVERY_PERCENT)).flatMap(
    ([, boundSign, numberText = '']) => {
      const [value] = listNumberReadings(numberText);
      return value ? [{ value, isUpperBound: Boolean(boundSign) }] : [];
    },
  );
}

/** Text recognition often reads the first circle of `%` as a 9 as well: `5569%` for 556%. */
export function listRecognizedReadings(
  percent: PrintedPercent,
): PrintedPercent[] {
  return /^\d+9$/.test(percent.value)
    ? [percent, { ...percent, value: percent.value.slice(0, -1) }]
    : [percent];
}

import type { ServingUnitLabel } from '../types/supplement.type';
import { pluralizeUnitLabel } from './number.helper';
import { capitalizeText } from './text.helper';

const SPELLED_OUT_UNITS: Partial<Record<ServingUnitLabel, string>> = {
  g: 'Grams',
  mL: 'Milliliters',
};

/** A unit as the label of a field or choice: "Capsules", "Grams". */
export function formatUnitFieldLabel(label: ServingUnitLabel): string {
  return SPELLED_OUT_UNITS[label] ?? capitalizeText(pluralizeUnitLabel(label));
}

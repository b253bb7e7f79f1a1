import type { DoseForm, ServingUnitLabel } from '../types/supplement.type';

/** The units in which each form is counted. The first is the default. */
export const UNIT_LABELS_BY_FORM: Record<
  DoseForm,
  readonly [ServingUnitLabel, ...ServingUnitLabel[]]
> = {
  tablet: ['tablet', 'lozenge'],
  capsule: ['capsule'],
  softgel: ['softgel'],
  gummy: ['gummy'],
  powder: ['scoop', 'g', 'packet', 'teaspoon', 'tablespoon'],
  liquid: ['mL', 'drop', 'spray', 'teaspoon', 'tablespoon'],
};

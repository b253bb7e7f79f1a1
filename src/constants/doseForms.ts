import {
  DOSE_FORMS,
  type DoseForm,
  type ServingUnitLabel,
} from '../types/supplement.type';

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

/** The form that is counted in `unit`. `preferredForm` decides when several are, or when `unit` is unknown. */
export function getDoseForm(
  unit: ServingUnitLabel | null,
  preferredForm: DoseForm = 'capsule',
): DoseForm {
  return (
    [preferredForm, ...DOSE_FORMS].find(
      form => unit !== null && UNIT_LABELS_BY_FORM[form].includes(unit),
    ) ?? preferredForm
  );
}

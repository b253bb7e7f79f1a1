import isDeepEqual from 'fast-deep-equal';
import type {
  NutrientAmount,
  RevisionContent,
  ServingUnitLabel,
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { getLatestRevision } from './revisions';

/** Units of mass or volume. A number of them says nothing about a number of any other unit. */
const MEASURED_UNITS: readonly ServingUnitLabel[] = [
  'g',
  'mL',
  'drop',
  'spray',
  'teaspoon',
  'tablespoon',
];

/** True when a quantity keeps its meaning in either unit, as with capsules and tablets. */
export function areUnitsComparable(
  left: ServingUnitLabel,
  right: ServingUnitLabel,
): boolean {
  return (
    left === right || ![left, right].some(unit => MEASURED_UNITS.includes(unit))
  );
}

/** An absent, undefined or zero `betaCarotenePercent` all describe the same label. */
function normalizeNutrients({ nutrients }: RevisionContent): NutrientAmount[] {
  return nutrients.map(row => ({
    ...row,
    betaCarotenePercent: row.betaCarotenePercent ?? '0',
  }));
}

/** Ignores serving sizes whose units are not comparable. */
export function hasSameLabelAmounts(
  left: RevisionContent,
  right: RevisionContent,
): boolean {
  return (
    isDeepEqual(normalizeNutrients(left), normalizeNutrients(right)) &&
    isDeepEqual(left.otherIngredients, right.otherIngredients) &&
    (left.servingSize === right.servingSize ||
      !areUnitsComparable(left.servingUnitLabel, right.servingUnitLabel))
  );
}

/** True after a change from capsules to gummies, but not from scoops to grams of one powder. */
function isOtherProduct(
  left: RevisionContent,
  right: RevisionContent,
): boolean {
  return (
    left.servingUnitLabel !== right.servingUnitLabel &&
    areUnitsComparable(left.servingUnitLabel, right.servingUnitLabel)
  );
}

/**
 * Gives every revision with the latest revision's amounts the amounts and the
 * serving of `content`. A serving in an incomparable unit is preserved, because
 * a log of 1 scoop must not become a log of 1 g.
 */
export function correctLabel(
  supplement: Supplement,
  content: RevisionContent,
): Supplement {
  const { nutrients, otherIngredients, form, servingUnitLabel, servingSize } =
    content;
  const mistakenRevision = getLatestRevision(supplement);
  const correctRevision = (
    revision: SupplementRevision,
  ): SupplementRevision => ({
    ...revision,
    nutrients,
    otherIngredients,
    ...(areUnitsComparable(revision.servingUnitLabel, servingUnitLabel) && {
      form,
      servingUnitLabel,
      servingSize,
    }),
  });
  return {
    ...supplement,
    revisions: supplement.revisions.map(revision =>
      hasSameLabelAmounts(revision, mistakenRevision) &&
      !isOtherProduct(revision, mistakenRevision)
        ? correctRevision(revision)
        : revision,
    ),
  };
}

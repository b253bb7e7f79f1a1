import { compact, uniqWith } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { round } from 'es-toolkit/math';
import { UNIT_LABELS_BY_FORM } from '../../src/constants/doseForms';
import {
  isSameMeasure,
  listMeasures,
  type Measure,
} from '../../src/domain/label/text/measures';
import type { Decimal } from '../../src/types/primitive.type';
import type {
  DoseForm,
  ServingUnitLabel,
} from '../../src/types/supplement.type';
import { toDecimal, type DsldLabel } from './dsldLabel';

const FORMS_BY_PHYSICAL_STATE: Partial<Record<string, DoseForm>> = {
  Capsule: 'capsule',
  'Gummy or Jelly': 'gummy',
  Liquid: 'liquid',
  Lozenge: 'tablet',
  Powder: 'powder',
  'Softgel Capsule': 'softgel',
  'Tablet or Pill': 'tablet',
};

/** Units that the label parser lacks. A fluid ounce is 30 mL on US nutrition labels. */
const UNIT_CONVERSIONS: [RegExp, ServingUnitLabel, factor: number][] = [
  [/^(mg|milligram)/i, 'g', 0.001],
  [/^(kg|kilogram)/i, 'g', 1000],
  [/^(oz|ounce)/i, 'g', 28.35],
  [/^(lb|pound)/i, 'g', 453.6],
  [/^fl(uid|\.)? ?o/i, 'mL', 30],
  [/\bbag/i, 'packet', 1],
];
/** Units in which people count a powder, although its serving is recorded in grams. */
const HOUSEHOLD_UNITS = ['scoop', 'packet', 'teaspoon', 'tablespoon'];
const MILLILITERS_BY_UNIT: Partial<Record<ServingUnitLabel, number>> = {
  teaspoon: 5,
  tablespoon: 15,
};
const MAX_PACK_SIZE = 100_000;

const findUnitLabel = memoize(
  (unit: string) => listMeasures(`1 ${unit}`)[0]?.unitLabel ?? null,
);

/** Null when `notes` state none, a range, or an estimate such as `about 1/3 tsp`. */
const findHouseholdMeasure = memoize((notes: string): Measure | null => {
  const [measure, ...otherMeasures] = uniqWith(
    listMeasures(notes),
    isSameMeasure,
  ).filter(({ unitLabel }) => HOUSEHOLD_UNITS.includes(unitLabel ?? ''));
  if (!measure) {
    return null;
  }
  const isRange = otherMeasures.some(
    ({ unitLabel }) => unitLabel === measure.unitLabel,
  );
  const isEstimate =
    !Number.isInteger(Number(measure.count) * 4) ||
    (measure.unitLabel !== 'scoop' && /about|approx/i.test(notes));
  return isRange || isEstimate ? null : measure;
});

export function getStatedForm(label: DsldLabel): DoseForm | undefined {
  return FORMS_BY_PHYSICAL_STATE[
    label.physicalState?.langualCodeDescription ?? ''
  ];
}

/** An unknown `unit`, such as `Bear(s)`, is the unit of the label's form if that is counted in pieces. */
function parseMeasure(
  quantity: number,
  unit: string,
  label: DsldLabel,
): Measure {
  const form = getStatedForm(label);
  const fullUnit =
    form === 'liquid' ? unit.replace(/^o(z|unce)/i, 'fl oz') : unit;
  const [, convertedUnit, factor = 1] =
    UNIT_CONVERSIONS.find(([pattern]) => pattern.test(fullUnit)) ?? [];
  const pieceUnit =
    form && form !== 'powder' && form !== 'liquid' ? form : null;
  const unitLabel = convertedUnit ?? findUnitLabel(unit) ?? pieceUnit;
  return {
    count: toDecimal(quantity * factor),
    unitLabel: unitLabel === 'capsule' && form === 'softgel' ? form : unitLabel,
  };
}

/** The serving of `quantity` in `unit`, as scoops or packets where the label gives both. Null without a quantity. */
export function parseServing(
  quantity: number | null | undefined,
  unit: string,
  label: DsldLabel,
): Measure | null {
  if (!quantity || quantity < 0) {
    return null;
  }
  const statedServings = label.servingSizes.filter(
    ({ minQuantity, maxQuantity }) =>
      minQuantity === quantity && (maxQuantity || quantity) === quantity,
  );
  const measure = parseMeasure(
    quantity,
    unit || ((statedServings[0] ?? label.servingSizes[0])?.unit ?? ''),
    label,
  );
  const notes = statedServings.map(serving => serving.notes).join('; ');
  return (
    (measure.unitLabel === 'g' ? findHouseholdMeasure(notes) : null) ?? measure
  );
}

/** Each stated serving, and both ends of a range. */
export function listStatedServings(label: DsldLabel): Measure[] {
  const servings = label.servingSizes.flatMap(
    ({ minQuantity, maxQuantity, unit }) =>
      [minQuantity, maxQuantity].map(quantity =>
        parseServing(quantity, unit, label),
      ),
  );
  return uniqWith(compact(servings), isSameMeasure);
}

function isSameUnit(left: Measure, right: Measure): boolean {
  const isPiece = ({ unitLabel }: Measure): boolean =>
    unitLabel !== null &&
    ![...UNIT_LABELS_BY_FORM.powder, ...UNIT_LABELS_BY_FORM.liquid].includes(
      unitLabel,
    );
  return (
    left.unitLabel === right.unitLabel || (isPiece(left) && isPiece(right))
  );
}

/** The net contents in the unit of `measure`, or NaN. A metric figure takes precedence over a converted one. */
function getNetCount(label: DsldLabel, measure: Measure): number {
  const contents = label.netContents
    .map(({ quantity, unit }) => ({
      ...parseMeasure(quantity ?? 0, unit, label),
      isConverted: findUnitLabel(unit) === null,
    }))
    .filter(content => isSameUnit(content, measure));
  const content =
    contents.find(({ isConverted }) => !isConverted) ?? contents[0];
  return round(Number(content?.count), content?.isConverted ? 0 : 2);
}

/** The units of `serving` in a full pack. Null when the label does not say. */
export function getPackSize(
  label: DsldLabel,
  serving: Measure,
): Decimal | null {
  if (serving.unitLabel === null) {
    return null;
  }
  const candidates = [getNetCount(label, serving)];
  const [recordedServing] = label.servingSizes;
  const isOnlyServing = listStatedServings(label).every(stated =>
    isSameMeasure(stated, serving),
  );
  if (recordedServing?.minQuantity && isOnlyServing) {
    const recorded = parseMeasure(
      recordedServing.minQuantity,
      recordedServing.unit,
      label,
    );
    const servingCounts = [
      Number(label.servingsPerContainer),
      Math.round(getNetCount(label, recorded) / Number(recorded.count)),
    ];
    candidates.push(
      ...servingCounts.map(count => count * Number(serving.count)),
    );
  }
  const milliliters = MILLILITERS_BY_UNIT[serving.unitLabel];
  if (milliliters) {
    const netMilliliters = getNetCount(label, { ...serving, unitLabel: 'mL' });
    candidates.push(Math.floor(netMilliliters / milliliters));
  }
  const packSize = candidates.find(
    count => count > 0 && count <= MAX_PACK_SIZE,
  );
  return packSize ? toDecimal(round(packSize, 2)) : null;
}

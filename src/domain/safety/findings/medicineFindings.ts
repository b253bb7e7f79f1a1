import { minBy, sortBy } from 'es-toolkit/array';
import {
  FINDING_LEVELS,
  type MedicineFinding,
  type RatedInteraction,
} from '../../../types/finding.type';
import type {
  Medicine,
  MedicineInteraction,
} from '../../../types/medicine.type';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { MedicineGap } from '../../../types/timing.type';
import { toMinuteOfDay } from '../../common/localTime';
import {
  findUnmetCondition,
  rateInteraction,
} from '../medicines/interactionLevels';
import { listMedicineInteractions } from '../medicines/interactions';
import { combineGaps, listConflictOffsets } from '../medicines/medicineGaps';
import { isAsNeeded, listProductSlots } from '../plan/plan';
import {
  fingerprintAmounts,
  fingerprintTimes,
  type TotalLookup,
} from './exposure';

/** The offset of the dose that is nearest to a time of the medicine, among those within its gap. */
function findConflictOffset(
  product: PlannedProduct,
  medicine: Medicine,
  gap: MedicineGap,
): number | null {
  const offsets = listProductSlots(product).flatMap(({ time, withFood }) =>
    listConflictOffsets(
      { medicine, gap },
      { minuteOfDay: toMinuteOfDay(time), withFood },
    ),
  );
  return minBy(offsets, offset => Math.abs(offset)) ?? null;
}

/** Most urgent first. Among notes, a kept gap comes first and an unmet condition last. */
function sortInteractions(
  interactions: readonly RatedInteraction[],
): RatedInteraction[] {
  return sortBy(interactions, [
    ({ level }) => FINDING_LEVELS.indexOf(level),
    ({ noteReason }) => Number(noteReason !== 'gapKept'),
    ({ noteReason }) => Number(noteReason !== 'medicineLowersNutrient'),
    ({ noteReason }) => Number(noteReason !== 'weakEvidence'),
    ({ isSerious }) => Number(!isSerious),
  ]);
}

function findMedicineFinding(
  product: PlannedProduct,
  medicine: Medicine,
  medicineRows: readonly MedicineInteraction[],
  findTotal: TotalLookup,
): MedicineFinding | null {
  const { substanceIds } = product;
  const matches = medicineRows
    .filter(({ substanceId }) => substanceIds.includes(substanceId))
    .map(row => ({
      row,
      exposure: { substanceIds, total: findTotal(product, row.substanceId) },
    }));
  const gap = combineGaps(
    matches
      .filter(({ row, exposure }) => !findUnmetCondition(row, exposure))
      .map(({ row }) => row),
  );
  const conflictOffsetMinutes =
    gap && findConflictOffset(product, medicine, gap);
  const areTimesKnown = medicine.times.length > 0 && !isAsNeeded(product);
  const isGapKept = areTimesKnown && conflictOffsetMinutes === null;
  const [mainInteraction, ...otherInteractions] = sortInteractions(
    matches.map(({ row, exposure }) =>
      rateInteraction(row, exposure, isGapKept),
    ),
  );
  if (!mainInteraction) {
    return null;
  }
  const amounts = fingerprintAmounts(
    product,
    matches.map(({ row }) => row.substanceId),
  );
  const times =
    gap && !isGapKept ? [medicine.times.join(), fingerprintTimes(product)] : [];
  return {
    kind: 'medicine',
    id: `medicine:${product.supplement.id}:${medicine.id}`,
    level: mainInteraction.level,
    portions: [product],
    fingerprint: [medicine.name, mainInteraction.level, amounts, ...times].join(
      '|',
    ),
    medicine,
    interactions: [mainInteraction, ...otherInteractions],
    gap,
    conflictOffsetMinutes,
  };
}

/** One finding per product and medicine, at the level of its most urgent interaction. */
export function listMedicineFindings(
  { products }: Plan,
  medicines: readonly Medicine[],
  findTotal: TotalLookup,
): MedicineFinding[] {
  return medicines.flatMap(medicine => {
    const rows = listMedicineInteractions(medicine);
    return products.flatMap(
      product => findMedicineFinding(product, medicine, rows, findTotal) ?? [],
    );
  });
}

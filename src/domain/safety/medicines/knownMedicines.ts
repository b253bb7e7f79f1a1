import medicineRows from '../../../data/medicines.json';
import type { KnownMedicine, Medicine } from '../../../types/medicine.type';

export const KNOWN_MEDICINES: KnownMedicine[] = medicineRows;

/** Empty for a medicine that is not in the table. */
export function listClassIds({ name }: Pick<Medicine, 'name'>): string[] {
  return KNOWN_MEDICINES.find(known => known.name === name)?.classIds ?? [];
}

/**
 * `nutrient` is a prescribed vitamin or mineral. It has no amount in the list
 * of medicines, so it counts toward a limit only when entered as a supplement.
 */
export type MedicineCoverage = 'checked' | 'nutrient' | 'unknown';

export function getMedicineCoverage(
  medicine: Pick<Medicine, 'name'>,
): MedicineCoverage {
  if (!KNOWN_MEDICINES.some(({ name }) => name === medicine.name)) {
    return 'unknown';
  }
  return listClassIds(medicine).includes('prescription-nutrients')
    ? 'nutrient'
    : 'checked';
}

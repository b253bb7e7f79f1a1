import interactionRows from '../../../data/medicineInteractions.json';
import type {
  InteractionCondition,
  Medicine,
  MedicineInteraction,
} from '../../../types/medicine.type';
import { listClassIds } from './knownMedicines';

export const MEDICINE_INTERACTIONS = interactionRows as MedicineInteraction[];

/** The rows of every class to which `medicine` belongs. */
export function listMedicineInteractions(
  medicine: Medicine,
): MedicineInteraction[] {
  const classIds = listClassIds(medicine);
  return MEDICINE_INTERACTIONS.filter(({ classId }) =>
    classIds.includes(classId),
  );
}

export function hasCondition(
  { conditions = [] }: MedicineInteraction,
  condition: InteractionCondition,
): boolean {
  return conditions.includes(condition);
}

/** True when time between the two avoids the effect. */
export function isTimingInteraction({ effect }: MedicineInteraction): boolean {
  return effect === 'medicineAbsorption' || effect === 'nutrientAbsorption';
}

import { sortBy } from 'es-toolkit/array';
import type { Medicine, MedicineName } from '../../../types/medicine.type';

/** The user's medicine of that name, whatever its case or brand. */
export function findMedicineByName(
  medicines: readonly Medicine[],
  { name }: MedicineName,
): Medicine | undefined {
  return medicines.find(
    medicine => medicine.name.toLowerCase() === name.toLowerCase(),
  );
}

/** `medicines` with `medicine` added or replaced, in alphabetical order. */
export function upsertMedicine(
  medicines: readonly Medicine[],
  medicine: Medicine,
): Medicine[] {
  const otherMedicines = medicines.filter(({ id }) => id !== medicine.id);
  return sortBy(
    [...otherMedicines, medicine],
    [({ name }) => name.toLowerCase()],
  );
}

import { z } from 'zod';
import type { Medicine } from '../types/medicine.type';
import { localTimeSchema, type LocalTime } from '../types/primitive.type';
import { rejectDuplicateTimes } from './refinement';

/** The times that "Add a time" offers, in order. */
const SUGGESTED_TIMES = ['08:00', '20:00', '13:00', '22:00', '17:00', '06:00'];

export const medicineFormSchema = z.object({
  times: z
    .array(z.object({ time: localTimeSchema }))
    .superRefine(rejectDuplicateTimes('This time is already listed.')),
});

export type MedicineValues = z.infer<typeof medicineFormSchema>;

export function toMedicineValues({ times }: Medicine): MedicineValues {
  return { times: times.map(time => ({ time })) };
}

export function applyMedicineValues(
  medicine: Medicine,
  { times }: MedicineValues,
): Medicine {
  return { ...medicine, times: times.map(({ time }) => time).sort() };
}

export function suggestMedicineTime(rows: MedicineValues['times']): LocalTime {
  return (
    SUGGESTED_TIMES.find(time => rows.every(row => row.time !== time)) ??
    '12:00'
  );
}

import type { ReactElement } from 'react';
import { getMedicineCoverage } from '../../domain/safety/medicines/knownMedicines';
import type { MedicineName } from '../../types/medicine.type';
import { IconTile } from '../Display/IconTile';

export function MedicineIcon({
  medicine,
}: {
  medicine: MedicineName;
}): ReactElement {
  return getMedicineCoverage(medicine) === 'checked' ? (
    <IconTile icon="prescription" />
  ) : (
    <IconTile icon="help" tone="underTarget" />
  );
}

import { useMemo, useState } from 'react';
import {
  listMedicineTerms,
  listNamedMedicines,
  searchMedicines,
  searchMedicinesFuzzy,
} from '../../domain/safety/medicines/medicineSearch';
import type { MedicineName } from '../../types/medicine.type';
import { useIsQuerySettled } from '../common/useIsQuerySettled';

interface MedicineSearch {
  /** `pending` means that nothing matches as typed, and spelling is yet to be checked. */
  kind: 'exact' | 'pending' | 'corrected';
  matches: MedicineName[];
  /** True when the query is the whole name of a medicine in the table. */
  isKnownName: boolean;
}

export function useMedicineSearch(query: string): MedicineSearch {
  const [terms] = useState(() => listMedicineTerms());
  const isSettled = useIsQuerySettled(query);
  return useMemo(() => {
    const matches = searchMedicines(terms, query);
    const isKnownName = listNamedMedicines(terms, query).length > 0;
    if (matches.length > 0) {
      return { kind: 'exact', matches, isKnownName };
    }
    return isSettled
      ? {
          kind: 'corrected',
          matches: searchMedicinesFuzzy(terms, query),
          isKnownName,
        }
      : { kind: 'pending', matches, isKnownName };
  }, [terms, query, isSettled]);
}

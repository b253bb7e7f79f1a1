import type { ReactElement } from 'react';
import { isUnlistedMedicineName } from '../../domain/safety/medicines/medicineSearch';
import { capitalizeText } from '../../helpers/text.helper';
import type { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import { Banner } from '../Feedback/Banner';

/** Opens the search above the list of medicines, to which saving returns. */
export function openMedicineSearch(
  navigation: ReturnType<typeof useAppNavigation>,
  query: string,
): void {
  navigation.navigate('Medicines', undefined, { pop: true });
  navigation.navigate('MedicineSearch', { query });
}

/** Renders nothing unless a supplement's `name` is that of a medicine which the user has not listed. */
export function MedicineOffer({
  name,
  discardsForm = false,
  onAccept,
}: {
  name: string;
  discardsForm?: boolean;
  onAccept: () => void;
}): ReactElement | null {
  const medicines = useAppSelector(selectMedicines);
  return isUnlistedMedicineName(name, medicines) ? (
    <Banner
      tone="info"
      icon="prescription"
      title="Add it to your medicines?"
      message={`${capitalizeText(name.trim())} is a medicine. Your supplements are checked against it only once it is in that list.${discardsForm ? ' This closes the form without saving.' : ''}`}
      onPress={onAccept}
    />
  ) : null;
}

import type { ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { AppText } from '../../components/Display/AppText';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { MedicineRow } from '../../components/Medicines/MedicineRow';
import { CoverageNote } from '../../components/Safety/CoverageNote';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import type { ScreenProps } from '../../types/navigation.type';

export function MedicinesScreen({
  navigation,
}: ScreenProps<'Medicines'>): ReactElement {
  const medicines = useAppSelector(selectMedicines);
  return (
    <ScrollScreen
      header={<StackHeader title="Your medicines" />}
      footer={
        <Button
          icon="plus"
          label="Add a medicine"
          onPress={() => navigation.navigate('MedicineSearch')}
        />
      }
    >
      {medicines.length === 0 ? (
        <EmptyState
          illustration={<IconTile icon="medical-bag" size="hero" />}
          title="No medicines listed"
          message="Add what you take, on prescription or over the counter, and Vitasprig checks your supplements against it. The list stays on your phone."
        />
      ) : (
        <>
          <AppText color="textSecondary">
            Vitasprig checks your supplements against these. It doesn’t check
            medicines against each other.
          </AppText>
          <CardList>
            {medicines.map(medicine => (
              <MedicineRow key={medicine.id} medicine={medicine} />
            ))}
          </CardList>
          <CoverageNote />
        </>
      )}
    </ScrollScreen>
  );
}

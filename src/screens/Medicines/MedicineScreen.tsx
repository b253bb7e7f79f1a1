import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Controls/Button';
import { AppText, Caption } from '../../components/Display/AppText';
import { SummaryCard } from '../../components/Display/Card';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { Column, Row } from '../../components/Layout/Flex';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { MedicineFindings } from '../../components/Medicines/MedicineFindings';
import { MedicineIcon } from '../../components/Medicines/MedicineIcon';
import { MedicineTimes } from '../../components/Medicines/MedicineTimes';
import { getMedicineCoverage } from '../../domain/safety/medicines/knownMedicines';
import { createResolver } from '../../forms/formResolver';
import {
  applyMedicineValues,
  medicineFormSchema,
  toMedicineValues,
} from '../../forms/medicineForm';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import { shortenName } from '../../helpers/text.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import { profileChanged } from '../../store/slices/profileSlice';
import { removeMedicine, saveMedicine } from '../../store/thunks/safetyThunks';
import type { ScreenProps } from '../../types/navigation.type';

export function MedicineScreen({
  route,
  navigation,
}: ScreenProps<'Medicine'>): ReactElement {
  const medicine = route.params;
  const name = formatMedicineName(medicine);
  const dispatch = useAppDispatch();
  const isListed = useAppSelector(state =>
    selectMedicines(state).some(({ id }) => id === medicine.id),
  );
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(medicineFormSchema),
    defaultValues: toMedicineValues(medicine),
  });
  const times = useWatch({ control, name: 'times' });
  const draft = useMemo(
    () => applyMedicineValues(medicine, { times }),
    [medicine, times],
  );
  const isSaved = isListed && !formState.isDirty;

  // Navigation must follow the render that disables the discard guard.
  useEffect(() => {
    if (!isFinished) {
      return;
    }
    if (navigation.getState().routes.at(-2)?.name === 'MedicineSearch') {
      navigation.popTo('Medicines');
    } else {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const submitMedicine = handleSubmit(values => {
    dispatch(saveMedicine(applyMedicineValues(medicine, values)));
    setIsFinished(true);
  });
  const removeFromList = (): void => {
    const undoChanges = dispatch(removeMedicine(medicine.id));
    setIsFinished(true);
    showToast({
      message: `${shortenName(name)} removed`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(profileChanged(undoChanges)),
      },
    });
  };

  return (
    <ScrollScreen
      header={
        <StackHeader title={isListed ? 'Your medicine' : 'Add a medicine'} />
      }
      footer={
        <Button
          label={isListed ? 'Save' : 'Add to my medicines'}
          isDisabled={isFinished}
          onPress={submitMedicine}
        />
      }
      submitCount={formState.submitCount}
    >
      <SummaryCard>
        <Row gap="card">
          <MedicineIcon medicine={medicine} />
          <Column fills>
            <AppText role="heading" variant="heading" color="onSummary">
              {name}
            </AppText>
            {medicine.alias !== null && (
              <Caption color="onSummarySecondary">{medicine.alias}</Caption>
            )}
          </Column>
        </Row>
      </SummaryCard>
      <MedicineTimes
        control={control}
        isCovered={getMedicineCoverage(medicine) === 'checked'}
      />
      <MedicineFindings medicine={draft} isSaved={isSaved} />
      {isListed && !isFinished && (
        <Button
          variant="dangerText"
          label="Remove from my list"
          onPress={removeFromList}
        />
      )}
      <DiscardGuard hasUnsavedInput={!isSaved && !isFinished} />
    </ScrollScreen>
  );
}

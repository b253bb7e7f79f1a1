import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getCompletion } from '../../domain/adherence/completion';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { selectListedSupplements } from '../../store/selectors/baseSelectors';
import type { Dose } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { LimitedFontScale } from '../Display/AppText';
import { Column } from '../Layout/Flex';
import { AddDoseSheet } from './AddDoseSheet';

function getTakeLabel(pendingCount: number, slotCount: number): string {
  if (pendingCount < slotCount) {
    return `Mark the other ${pendingCount === 1 ? 'one' : pendingCount} taken`;
  }
  return slotCount === 1 ? 'Mark it taken' : 'Mark all taken';
}

/** Logs the rest of a date that is not in the future, or an extra dose on it. */
export function DayActions({
  date,
  doses,
}: {
  date: LocalDate;
  doses: readonly Dose[];
}): ReactElement {
  const { takeDoses } = useDoseActions();
  const supplements = useAppSelector(selectListedSupplements);
  const [isAdding, setIsAdding] = useState(false);
  const pendingIds = doses
    .filter(({ status }) => status === 'pending')
    .map(({ id }) => id);
  return (
    <Column style={styles.actions}>
      <LimitedFontScale>
        {pendingIds.length > 0 && (
          <Button
            label={getTakeLabel(
              pendingIds.length,
              getCompletion(doses).dueCount,
            )}
            onPress={() => takeDoses(date, pendingIds)}
          />
        )}
        {supplements.length > 0 && (
          <Button
            variant="text"
            icon="plus"
            label="Add an extra dose"
            onPress={() => setIsAdding(true)}
          />
        )}
      </LimitedFontScale>
      {isAdding && (
        <AddDoseSheet
          date={date}
          supplements={supplements}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: SPACING.xs } });

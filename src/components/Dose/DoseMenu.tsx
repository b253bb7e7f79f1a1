import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { getRangeStartingOn } from '../../domain/common/localDate';
import { shortenName } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { usePauseActions } from '../../hooks/planning/usePauseActions';
import { selectNow } from '../../store/selectors/baseSelectors';
import { selectDoseTips } from '../../store/selectors/timingSelectors';
import type { Dose } from '../../types/history.type';
import { DividedList } from '../Display/Card';
import type { IconName } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { TipBanner } from './TipBanner';
import { describeDoseTip } from './tipText';

interface DoseMenuProps {
  dose: Dose;
  onEdit: () => void;
  onClose: () => void;
}

function MenuRow({
  icon,
  ...rowProps
}: {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}): ReactElement {
  return <ListRow leading={<IconTile icon={icon} />} {...rowProps} />;
}

/** The tips of a dose in full, and its secondary actions. */
export function DoseMenu({
  dose,
  onEdit,
  onClose,
}: DoseMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { saveDose } = useDoseActions();
  const { pauseWithUndo } = usePauseActions();
  const now = useAppSelector(selectNow);
  const isToday = now.date === dose.plannedDate;
  const locale = useLocale();
  const tips = useAppSelector(
    state => (isToday ? selectDoseTips(state, dose) : []),
    shallowEqual,
  );

  const { supplement, doseSlot, doseLog, status } = dose;
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const takeDose = closeAndRun(() => saveDose(dose, { status: 'taken' }));
  const skipDose = closeAndRun(() => saveDose(dose, { status: 'skipped' }));
  const pauseForToday = closeAndRun(() =>
    pauseWithUndo(
      [supplement.id],
      getRangeStartingOn(dose.plannedDate, 1),
      `${shortenName(supplement.name)} isn’t needed today`,
    ),
  );
  const openSupplement = closeAndRun(() => {
    // iOS presents a screen that is pushed over a modal route as a modal too.
    navigation.popTo('Tabs');
    navigation.navigate('SupplementDetail', { supplementId: supplement.id });
  });
  return (
    <>
      {tips.map((tip, index) => (
        <TipBanner key={index} {...describeDoseTip(tip, locale)} />
      ))}
      <DividedList>
        {status === 'skipped' && (
          <MenuRow icon="check" title="Mark as taken" onPress={takeDose} />
        )}
        {!isToday && status === 'pending' && (
          <MenuRow
            icon="clock-check-outline"
            title="Taken just now"
            onPress={closeAndRun(() => saveDose(dose, { takenAt: now }))}
          />
        )}
        <MenuRow
          icon="clock-edit-outline"
          title="Taken at a different time"
          onPress={onEdit}
        />
        <MenuRow
          icon="plus-minus-variant"
          title="Taken in a different amount"
          onPress={onEdit}
        />
        {doseSlot && status !== 'skipped' && (
          <MenuRow
            icon="debug-step-over"
            title={doseLog ? 'Mark as skipped' : 'Skip this dose'}
            onPress={skipDose}
          />
        )}
        {isToday && status === 'pending' && (
          <MenuRow
            icon="pause"
            title="Not needed today"
            subtitle="A pause that keeps your streak"
            onPress={pauseForToday}
          />
        )}
        {supplement.archivedAt === null && (
          <MenuRow
            icon="information-outline"
            title="View supplement"
            onPress={openSupplement}
          />
        )}
      </DividedList>
    </>
  );
}

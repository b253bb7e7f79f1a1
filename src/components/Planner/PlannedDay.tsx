import { groupBy, sortBy, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { PlannedSlot } from '../../domain/safety/timing/slotConstraints';
import type { TimingPlan } from '../../domain/safety/timing/timingPlanner';
import { formatTime } from '../../helpers/date.helper';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useFontScale } from '../../hooks/appearance/useFontScale';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import type { Medicine } from '../../types/medicine.type';
import type { LocalTime } from '../../types/primitive.type';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { ChipLabel } from '../Controls/Chip';
import { Caption } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { Column, Row } from '../Layout/Flex';

const TIME_WIDTH = 76;
const MIN_CHIPS_WIDTH = 150;

interface Entry {
  key: string;
  name: string;
  artwork: ReactElement;
  time: LocalTime;
  status: 'unchanged' | 'old time' | 'new time' | 'medicine';
}

function createSlotEntry(
  { product }: PlannedSlot,
  time: LocalTime,
  status: Entry['status'],
): Entry {
  const { supplement, revision } = product;
  const artwork = (
    <DoseFormArtwork form={revision.form} tint={supplement.tint} />
  );
  return {
    key: `${supplement.id} ${time} ${status}`,
    name: supplement.name,
    artwork,
    time,
    status,
  };
}

/** A moved slot appears twice: at its old time and at its new one. */
function listEntries(
  { slots, moves }: TimingPlan,
  medicines: readonly Medicine[],
): Entry[] {
  const entries = [
    ...medicines.flatMap(medicine =>
      medicine.times.map((time): Entry => ({
        key: `${medicine.id} ${time}`,
        name: formatMedicineName(medicine),
        artwork: <Icon name="prescription" size={20} />,
        time,
        status: 'medicine',
      })),
    ),
    ...slots.map(slot =>
      createSlotEntry(
        slot,
        slot.doseSlot.time,
        moves.some(move => move.slot === slot) ? 'old time' : 'unchanged',
      ),
    ),
    ...moves.map(({ slot, toTime }) =>
      createSlotEntry(slot, toTime, 'new time'),
    ),
  ];
  return sortBy(
    uniqBy(entries, ({ key }) => key),
    ['time'],
  );
}

export function PlannedDay({ plan }: { plan: TimingPlan }): ReactElement {
  const locale = useLocale();
  const medicines = useAppSelector(selectMedicines);
  const fontScale = useFontScale();
  return (
    <CardList>
      {Object.entries(
        groupBy(listEntries(plan, medicines), ({ time }) => time),
      ).map(([time, entries]) => (
        <Row key={time} wraps align="flex-start" style={styles.row}>
          <Caption
            variant="captionStrong"
            style={[styles.time, { width: TIME_WIDTH * fontScale }]}
          >
            {formatTime(time, locale)}
          </Caption>
          <Column gap="xs" minWidth={MIN_CHIPS_WIDTH}>
            {entries.map(({ key, name, artwork, status }) => (
              <Row
                key={key}
                accessible
                role="group"
                aria-label={`${name}, ${status}`}
              >
                <ChipLabel
                  label={name}
                  leading={artwork}
                  isSelected={status === 'new time'}
                  isRemoved={status === 'old time'}
                />
              </Row>
            ))}
          </Column>
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  time: { paddingTop: 9 },
});

import { groupBy, sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type {
  PlannedSlot,
  TimingPlan,
} from '../../domain/safety/timingPlanner';
import { formatTime } from '../../helpers/date.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useFontScale } from '../../hooks/appearance/useFontScale';
import type { LocalTime } from '../../types/primitive.type';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { ChipLabel } from '../Controls/Chip';
import { Caption } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { Column, Row } from '../Layout/Flex';

const TIME_WIDTH = 76;
const MIN_CHIPS_WIDTH = 150;

interface Entry {
  slot: PlannedSlot;
  time: LocalTime;
  change: 'unchanged' | 'old time' | 'new time';
}

/** A moved slot appears twice: at its old time and at its new one. */
function listEntries({ slots, moves }: TimingPlan): Entry[] {
  const entries = [
    ...slots.map((slot): Entry => ({
      slot,
      time: slot.doseSlot.time,
      change: moves.some(move => move.slot === slot) ? 'old time' : 'unchanged',
    })),
    ...moves.map(({ slot, toTime }): Entry => ({
      slot,
      time: toTime,
      change: 'new time',
    })),
  ];
  return sortBy(entries, ['time']);
}

export function PlannedDay({ plan }: { plan: TimingPlan }): ReactElement {
  const locale = useLocale();
  const fontScale = useFontScale();
  return (
    <CardList>
      {Object.entries(groupBy(listEntries(plan), ({ time }) => time)).map(
        ([time, entries]) => (
          <Row key={time} wraps align="flex-start" style={styles.row}>
            <Caption
              variant="captionStrong"
              style={[styles.time, { width: TIME_WIDTH * fontScale }]}
            >
              {formatTime(time, locale)}
            </Caption>
            <Column gap="xs" minWidth={MIN_CHIPS_WIDTH}>
              {entries.map(
                ({ slot: { supplement, revision, doseSlot }, change }) => (
                  <Row
                    key={doseSlot.id}
                    accessible
                    role="group"
                    aria-label={`${supplement.name}, ${change}`}
                  >
                    <ChipLabel
                      label={supplement.name}
                      leading={
                        <DoseFormArtwork
                          form={revision.form}
                          tint={supplement.tint}
                        />
                      }
                      isSelected={change === 'new time'}
                      isRemoved={change === 'old time'}
                    />
                  </Row>
                ),
              )}
            </Column>
          </Row>
        ),
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  time: { paddingTop: 9 },
});

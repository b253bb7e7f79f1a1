import isDeepEqual from 'fast-deep-equal';
import { memo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getMonth } from '../../domain/common/localDate';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectRecentCompletions } from '../../store/selectors/adherenceSelectors';
import {
  createAppSelector,
  selectSupplementsByName,
  selectToday,
} from '../../store/selectors/baseSelectors';
import {
  selectDoses,
  selectIsMonthLoaded,
} from '../../store/selectors/doseSelectors';
import type { Dose } from '../../types/history.type';
import { CardSegment } from '../Display/Card';
import { SectionHeader } from '../Display/Section';
import { listDoseBadges } from '../Dose/doseBadges';
import { DoseRow } from '../Dose/DoseRow';
import { DoseSheet } from '../Dose/DoseSheet';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { AdherenceCalendar } from './AdherenceCalendar';
import type { CalendarSelection } from './CalendarDay';
import { CompletionRings } from './CompletionRings';
import { CompletionRow, type SupplementCompletion } from './CompletionRow';
import { DayFooter, DayHeader } from './DayDetails';

const COMPLETION_DAY_COUNT = 30;

const selectSupplementCompletions = createAppSelector(
  [
    selectSupplementsByName,
    state => selectRecentCompletions(state, COMPLETION_DAY_COUNT),
  ],
  (supplements, completions): SupplementCompletion[] =>
    supplements.flatMap(supplement => {
      const completion = completions.get(supplement.id);
      return completion
        ? [{ id: supplement.id, supplement, ...completion }]
        : [];
    }),
);

const HistoryDoseRow = memo(function HistoryDoseRow(props: {
  dose: Dose;
  onOpen?: (dose: Dose) => void;
}): ReactElement {
  return <DoseRow {...props} badges={listDoseBadges(props.dose)} />;
}, isDeepEqual);

export function HistoryList({
  selectedDate,
  onSelect,
}: CalendarSelection): ReactElement {
  const contentStyle = useScrollContentStyle();
  const isReadOnly = selectedDate > useAppSelector(selectToday);
  const completions = useAppSelector(selectSupplementCompletions);
  const doses =
    useAppSelector(state =>
      selectIsMonthLoaded(state, getMonth(selectedDate))
        ? selectDoses(state, selectedDate)
        : undefined,
    ) ?? [];
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const sections = [
    { key: 'day', data: doses },
    ...(completions.length > 0
      ? [{ key: 'completion', data: completions }]
      : []),
  ];
  return (
    <>
      <SectionList<Dose | SupplementCompletion>
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="card" style={styles.header}>
            <CompletionRings />
            <AdherenceCalendar
              selectedDate={selectedDate}
              onSelect={onSelect}
            />
          </Column>
        }
        renderSectionHeader={({ section }) =>
          section.key === 'day' ? (
            <DayHeader date={selectedDate} doses={doses} />
          ) : (
            <SectionHeader
              title={`Last ${COMPLETION_DAY_COUNT} days, by supplement`}
            />
          )
        }
        renderSectionFooter={({ section }) =>
          section.key === 'day' ? <DayFooter date={selectedDate} /> : null
        }
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            {'plannedDate' in item ? (
              <HistoryDoseRow
                dose={item}
                onOpen={isReadOnly ? undefined : setOpenedDose}
              />
            ) : (
              <CompletionRow {...item} />
            )}
          </CardSegment>
        )}
      />
      {openedDose && (
        <DoseSheet
          openedDose={openedDose}
          onClose={() => setOpenedDose(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
});

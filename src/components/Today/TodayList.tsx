import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { groupDosesByTime } from '../../domain/doses/doseGroups';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useCollapsedDoseIds } from '../../hooks/doses/useCollapsedDoseIds';
import {
  selectLateEveningDoses,
  selectTodaySlots,
} from '../../store/selectors/todaySelectors';
import type { Dose } from '../../types/history.type';
import { BackupNotice } from '../Backup/BackupNotice';
import { DoseSheet } from '../Dose/DoseSheet';
import { Deferred } from '../Layout/Deferred';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { PregnancyQuestion } from '../Profile/PregnancyQuestion';
import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { SafetyBanner } from '../Safety/SafetyBanner';
import { ClockQuestion } from './ClockQuestion';
import { DoseGroupSection } from './DoseGroupSection';
import { EarlierToday } from './EarlierToday';
import { NutrientTiles } from './NutrientTiles';
import {
  DayCompleteNotice,
  TimingPlanNotice,
  UnsavedChangesNotice,
  YesterdayNotice,
} from './TodayNotices';
import { TodaySummary } from './TodaySummary';
import { UnscheduledDoses } from './UnscheduledDoses';

export function TodayList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const collapsedIds = useCollapsedDoseIds();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const groups = useAppSelector(
    state => [
      ...groupDosesByTime(selectLateEveningDoses(state)),
      ...groupDosesByTime(
        selectTodaySlots(state).filter(
          ({ id }) => isExpanded || !collapsedIds.includes(id),
        ),
      ),
    ],
    isDeepEqual,
  );
  return (
    <>
      <FlatList
        data={groups}
        keyExtractor={({ plannedDate, time }) => `${plannedDate} ${time}`}
        initialNumToRender={4}
        // The footer's sheet is a descendant, whose first tap would otherwise only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="card">
            <UnsavedChangesNotice />
            <ClockQuestion />
            <TodaySummary />
            <SafetyBanner />
            <PregnancyQuestion />
            <ReminderProblemNotice />
            <YesterdayNotice />
            <BackupNotice />
            {collapsedIds.length > 0 && (
              <EarlierToday
                doseIds={collapsedIds}
                isExpanded={isExpanded}
                onToggle={() => setIsExpanded(!isExpanded)}
              />
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <DoseGroupSection
            group={item}
            fadesIn={isExpanded}
            onOpenDose={setOpenedDose}
          />
        )}
        ListFooterComponent={
          // Notices follow the rows, so that one that appears on logging moves no row.
          <Column gap="card" style={styles.footer}>
            <Deferred>
              <UnscheduledDoses onOpenDose={setOpenedDose} />
              <DayCompleteNotice />
              <TimingPlanNotice />
              <NutrientTiles />
            </Deferred>
          </Column>
        }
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

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.card } });

import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectAsNeededSupplements,
  selectLateEveningDoses,
  selectTodayDoses,
} from '../../store/selectors/doseSelectors';
import { selectTimingPlan } from '../../store/selectors/timingSelectors';
import type { Dose } from '../../types/history.type';
import type { Supplement } from '../../types/supplement.type';
import { CardSegment } from '../Display/Card';
import { DoseSheet } from '../Dose/DoseSheet';
import { ExtraDoseSheet } from '../Dose/ExtraDoseSheet';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { AsNeededRow } from './AsNeededRow';
import { ExcessBanner } from './ExcessBanner';
import { TodayDoseRow } from './TodayDoseRow';
import {
  DayCompleteNotice,
  TimingPlanNotice,
  UnsavedChangesNotice,
} from './TodayNotices';
import { TodaySectionHeader } from './TodaySectionHeader';
import {
  buildTodaySections,
  isDose,
  type TodayItem,
  type TodaySection,
} from './todaySections';
import { TodaySummary } from './TodaySummary';

function ListHeader(): ReactElement {
  return (
    <Column gap="card">
      <UnsavedChangesNotice />
      <TodaySummary />
      <ExcessBanner />
      <ReminderProblemNotice />
    </Column>
  );
}

export function TodayList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const doses = useAppSelector(selectTodayDoses);
  const lateEveningDoses = useAppSelector(selectLateEveningDoses);
  const asNeededSupplements = useAppSelector(selectAsNeededSupplements);
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const [openedSupplement, setOpenedSupplement] = useState<Supplement | null>(
    null,
  );
  const sections = buildTodaySections({
    doses,
    lateEveningDoses,
    asNeededSupplements,
  });
  const movedSlotId =
    useAppSelector(selectTimingPlan).moves[0]?.slot.doseSlot.id;
  const planSectionKey = sections.find(({ data }) =>
    data.some(({ id }) => id === movedSlotId),
  )?.key;
  return (
    <>
      <SectionList<TodayItem, TodaySection>
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={
          // Below the rows, so that a notice that appears on logging moves no row under the finger.
          <Column gap="card" style={styles.footer}>
            <DayCompleteNotice />
            {planSectionKey === undefined && <TimingPlanNotice />}
          </Column>
        }
        renderSectionFooter={({ section }) =>
          section.key === planSectionKey ? (
            <Column style={styles.footer}>
              <TimingPlanNotice />
            </Column>
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <TodaySectionHeader section={section} />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            {isDose(item) ? (
              <TodayDoseRow dose={item} onOpen={setOpenedDose} />
            ) : (
              <AsNeededRow supplement={item} onOpen={setOpenedSupplement} />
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
      {openedSupplement && (
        <ExtraDoseSheet
          supplement={openedSupplement}
          onClose={() => setOpenedSupplement(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.card },
});

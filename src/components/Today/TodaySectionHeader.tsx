import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { listCombinableDoses } from '../../domain/safety/timingTips';
import { formatTime } from '../../helpers/date.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import type { LinkAction } from '../Controls/LinkButton';
import { SectionHeader } from '../Display/Section';
import {
  isDose,
  YESTERDAY_SECTION_KEY,
  type TodaySection,
} from './todaySections';

function useSectionAction({
  key,
  title,
  data,
}: TodaySection): LinkAction | undefined {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { takeDoses } = useDoseActions();
  const pendingDoses = data
    .filter(isDose)
    .filter(({ status }) => status === 'pending');
  const [firstDose] = pendingDoses;
  if (!firstDose) {
    return undefined;
  }

  const date = firstDose.plannedDate;
  if (key === YESTERDAY_SECTION_KEY) {
    return {
      label: 'Open yesterday',
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'History', params: { date } }),
    };
  }
  const doses = listCombinableDoses(pendingDoses);
  const label =
    doses.length === pendingDoses.length
      ? 'Take all'
      : `Take ${formatTime(firstDose.time, locale)} doses`;
  return doses.length > 1
    ? {
        label,
        accessibilityLabel: `${label}, ${title}`,
        onPress: () => takeDoses(date, doses),
      }
    : undefined;
}

export function TodaySectionHeader({
  section,
}: {
  section: TodaySection;
}): ReactElement {
  const action = useSectionAction(section);
  return (
    <View style={styles.header}>
      <SectionHeader
        title={section.title}
        icon={section.icon}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});

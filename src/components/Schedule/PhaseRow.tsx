import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PhasePeriod } from '../../domain/schedule/phases';
import { describePhase } from '../../helpers/plan.helper';
import {
  formatPhaseDates,
  formatPhaseTitle,
} from '../../helpers/schedule.helper';
import {
  capitalizeText,
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import type { LocalDate } from '../../types/primitive.type';
import type { Phase } from '../../types/schedule.type';
import type { LocaleSettings } from '../../types/services.type';
import type { ServingUnitLabel } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { ListRow, type ListRowProps } from '../Display/ListRow';
import { DayCircle } from './DayCircle';

function describeDoses(
  phase: Phase,
  unitLabel: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  const foodSlotCount = phase.doseSlots.filter(
    ({ withFood }) => withFood,
  ).length;
  return joinDetails([
    describePhase(phase, unitLabel, locale),
    foodSlotCount > 0 &&
      (foodSlotCount === phase.doseSlots.length
        ? 'with food'
        : `${foodSlotCount} with food`),
  ]);
}

interface PhaseRowProps extends Omit<ListRowProps, 'title'> {
  phaseIndex: number;
  /** Undefined while the editor's schedule is invalid. */
  period: PhasePeriod | undefined;
  unitLabel: ServingUnitLabel;
  today: LocalDate;
  isEmphasized: boolean;
}

export function PhaseRow({
  phaseIndex,
  period,
  unitLabel,
  today,
  isEmphasized,
  ...rowProps
}: PhaseRowProps): ReactElement {
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const subtitle = period
    ? describeDoses(period.phase, unitLabel, locale)
    : 'The schedule isn’t complete yet';
  return (
    <ListRow
      leading={
        !isCompact && (
          <View aria-hidden>
            <DayCircle
              isOn
              isEmphasized={isEmphasized}
              label={String(phaseIndex + 1)}
            />
          </View>
        )
      }
      title={
        period
          ? formatPhaseTitle(phaseIndex, period.dayCount)
          : `Phase ${phaseIndex + 1}`
      }
      subtitle={insertNonBreakingSpaces(subtitle)}
      {...rowProps}
    >
      {period && (
        <Caption>{capitalizeText(formatPhaseDates(period, today))}</Caption>
      )}
    </ListRow>
  );
}

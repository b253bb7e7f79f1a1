import { memo, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { formatStockForecast } from '../../helpers/stock.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import type { RootState } from '../../store/rootReducer';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectDose } from '../../store/selectors/doseSelectors';
import {
  selectIsStockLow,
  selectStockForecast,
} from '../../store/selectors/stockSelectors';
import { selectDoseTips } from '../../store/selectors/timingSelectors';
import type { Dose } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import type { BadgeProps } from '../Display/Badge';
import { findHintBadge, findLogBadge } from '../Dose/doseBadges';
import { DoseRow } from '../Dose/DoseRow';
import { describeDoseTip } from '../Dose/tipText';
import { useUrgentSelector } from './DeferredStoreProvider';

interface TodayDoseRowProps {
  plannedDate: LocalDate;
  doseId: string;
  onOpen: (dose: Dose) => void;
}

function selectBadge(
  state: RootState,
  dose: Dose,
  locale: LocaleSettings,
): BadgeProps | undefined {
  const { supplement } = dose;
  const forecast = selectIsStockLow(state, supplement.id)
    ? selectStockForecast(state, supplement.id)
    : null;
  return (
    findLogBadge(dose) ??
    findHintBadge(
      selectDoseTips(state, dose).map(tip => describeDoseTip(tip, locale)),
      forecast && formatStockForecast(forecast, selectToday(state)),
    )
  );
}

/** Selects its own dose, so that a log renders only the row that it changes. */
export const TodayDoseRow = memo(function TodayDoseRow({
  plannedDate,
  doseId,
  onOpen,
}: TodayDoseRowProps): ReactElement | null {
  const locale = useLocale();
  const dose = useUrgentSelector(
    state => selectDose(state, plannedDate, doseId),
    shallowEqual,
  );
  const badge = useAppSelector(
    state => dose && selectBadge(state, dose, locale),
    shallowEqual,
  );
  const [initialBadge] = useState(badge);
  return dose ? (
    <DoseRow
      isInTimeGroup
      dose={dose}
      badge={badge}
      placeholderBadge={initialBadge}
      onOpen={onOpen}
    />
  ) : null;
});

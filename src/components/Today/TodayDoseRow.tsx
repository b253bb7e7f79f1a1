import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectStockForecast } from '../../store/selectors/stockSelectors';
import { selectDoseTips } from '../../store/selectors/timingSelectors';
import type { Dose } from '../../types/history.type';
import { listDoseBadges } from '../Dose/doseBadges';
import { DoseRow } from '../Dose/DoseRow';

interface TodayDoseRowProps {
  dose: Dose;
  onOpen: (dose: Dose) => void;
}

/** Every log rebuilds the day's tips and extra doses, so props and badges are compared by value. */
export const TodayDoseRow = memo(function TodayDoseRow({
  dose,
  onOpen,
}: TodayDoseRowProps): ReactElement {
  const badges = useAppSelector(
    state =>
      listDoseBadges(dose, {
        tips: selectDoseTips(state, dose.plannedDate).get(dose.id),
        forecast:
          dose.plannedDate === selectToday(state)
            ? selectStockForecast(state, dose.supplement.id)
            : null,
      }),
    isDeepEqual,
  );
  return <DoseRow dose={dose} badges={badges} onOpen={onOpen} />;
}, isDeepEqual);

import { useMemo, type ReactElement } from 'react';
import {
  getHighestScheduledTotal,
  isExcessAccepted,
} from '../../domain/safety/limitChecks';
import { formatAmount } from '../../helpers/number.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import {
  selectActiveSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectLimitContext } from '../../store/selectors/nutrientSelectors';
import { setAcceptedTotal } from '../../store/thunks/profileThunks';
import type { NutrientTotal } from '../../types/nutrient.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';

/** Shown while today or a scheduled day is over the limit, or while advice is recorded. */
export function ClinicianAdvice({
  planned,
}: {
  planned: NutrientTotal;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { acceptedTotals } = useAppSelector(selectLimitContext);
  const today = useAppSelector(selectToday);
  const supplements = useAppSelector(selectActiveSupplements);
  const total = useMemo(
    () =>
      planned.status === 'over'
        ? planned
        : getHighestScheduledTotal(supplements, planned, today),
    [supplements, planned, today],
  );
  const { nutrient, intakeTowardUpperLimit } = total;
  const isAccepted = isExcessAccepted(total, acceptedTotals);
  if (!isAccepted && total.status !== 'over') {
    return null;
  }
  const advisedTotal =
    (isAccepted && acceptedTotals[nutrient.id]) || intakeTowardUpperLimit;
  return (
    <CardList>
      <ToggleRow
        leading={<IconTile icon="stethoscope" />}
        title="My clinician advised this"
        subtitle={`Quiets the warning up to ${formatAmount(advisedTotal, nutrient.unit, locale)} a day`}
        isOn={isAccepted}
        onChange={isOn =>
          dispatch(
            setAcceptedTotal(nutrient.id, isOn ? intakeTowardUpperLimit : null),
          )
        }
      />
    </CardList>
  );
}

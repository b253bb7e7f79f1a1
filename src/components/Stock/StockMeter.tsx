import type { ReactElement } from 'react';
import { formatUnits } from '../../helpers/number.helper';
import { formatStockForecast } from '../../helpers/stock.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectStock, selectToday } from '../../store/selectors/baseSelectors';
import { selectStockForecast } from '../../store/selectors/stockSelectors';
import type { ServingUnitLabel } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { MeterBar } from '../Display/MeterBar';
import { Column, SpacedRow } from '../Layout/Flex';

/** The supply that fills the bar. */
const FULL_BAR_DAY_COUNT = 90;

interface StockMeterProps {
  supplementId: string;
  unitLabel: ServingUnitLabel;
}

/** Renders nothing when stock is not counted. */
export function StockMeter({
  supplementId,
  unitLabel,
}: StockMeterProps): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const stockUnits = useAppSelector(
    state => selectStock(state, supplementId)?.stockUnits,
  );
  const forecast = useAppSelector(state =>
    selectStockForecast(state, supplementId),
  );
  if (!stockUnits || !forecast) {
    return null;
  }
  const forecastText = formatStockForecast(forecast, today);
  return (
    <Column>
      {forecast.daysRemaining !== null && (
        <MeterBar
          thickness={5}
          fraction={Math.min(1, forecast.daysRemaining / FULL_BAR_DAY_COUNT)}
          color={forecast.isLow ? 'barLowStock' : 'brand'}
          accessibilityLabel={`Supply: ${forecastText}`}
        />
      )}
      <SpacedRow>
        <Caption>{formatUnits(stockUnits, unitLabel, locale)}</Caption>
        <Caption
          variant="captionStrong"
          color={forecast.isLow ? 'warning' : 'text'}
        >
          {forecastText}
        </Caption>
      </SpacedRow>
    </Column>
  );
}

import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import {
  getLastCoveredDate,
  getStockDepletionDate,
  type StockForecastInput,
} from '../../domain/stock/stockForecast';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatDateInSentence } from '../../helpers/date.helper';
import { formatNumber, formatUnits } from '../../helpers/number.helper';
import { formatStockForecast } from '../../helpers/stock.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import type { Stock, StockForecast } from '../../types/stock.type';
import { Button } from '../Controls/Button';
import { LinkButton } from '../Controls/LinkButton';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import type { StockSheetMode } from './StockSheet';
import { StockTrend } from './StockTrend';

interface StockSummaryProps {
  position: StockForecastInput;
  forecast: StockForecast;
  lastRefill: Stock['lastRefill'];
  onOpenSheet: (mode: StockSheetMode) => void;
}

export function StockSummary({
  position,
  forecast,
  lastRefill,
  onOpenSheet,
}: StockSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const depletionDate = useMemo(
    () => getStockDepletionDate(position),
    [position],
  );
  const lastCoveredDate =
    depletionDate && getLastCoveredDate(position, depletionDate);
  const { supplement, stockUnits, today } = position;
  const unitsText = formatUnits(
    stockUnits,
    getLatestRevision(supplement).servingUnitLabel,
    locale,
  );
  const hasForecast = forecast.daysRemaining !== null || forecast.isLow;
  const headline = hasForecast
    ? formatStockForecast(forecast, today)
    : unitsText;
  const details = joinDetails([
    hasForecast ? unitsText : 'Stock',
    lastCoveredDate &&
      `lasts through ${formatDateInSentence(lastCoveredDate, today)}`,
  ]);
  return (
    <SummaryCard>
      <Column>
        <Row wraps>
          <Column minWidth={140}>
            <Caption color="onSummarySecondary">{details}</Caption>
            <AppText
              variant="heading"
              color={forecast.isLow ? 'summaryAmber' : 'onSummary'}
            >
              {stockUnits === '0' ? 'Out of stock' : headline}
            </AppText>
          </Column>
          <Button
            variant="onSummary"
            size="small"
            icon="plus"
            label="Refill"
            onPress={() => onOpenSheet('refill')}
          />
        </Row>
        <StockTrend position={position} depletionDate={depletionDate} />
        {lastRefill && (
          <Caption color="onSummarySecondary">
            Refilled {formatDateInSentence(lastRefill.date, today)} · +
            {formatNumber(lastRefill.units, locale)}
          </Caption>
        )}
        <SpacedRow style={styles.links}>
          <LinkButton
            label="Recount"
            color="summaryGreen"
            onPress={() => onOpenSheet('recount')}
          />
          <LinkButton
            label="Stock history"
            color="summaryGreen"
            onPress={() =>
              navigation.navigate('StockHistory', {
                supplementId: supplement.id,
              })
            }
          />
        </SpacedRow>
      </Column>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the card's padding.
  links: { marginBottom: -SPACING.sm },
});

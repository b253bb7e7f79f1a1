import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { StockForecastInput } from '../../domain/stock/stockForecast';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatDateInSentence } from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import { formatStockForecast } from '../../helpers/stock.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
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
  input: StockForecastInput;
  forecast: StockForecast;
  lastRefill: Stock['lastRefill'];
  onOpenSheet: (mode: StockSheetMode) => void;
}

export function StockSummary({
  input,
  forecast,
  lastRefill,
  onOpenSheet,
}: StockSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();

  const { supplement, stockUnits, today } = input;
  const unitsText = formatUnits(
    stockUnits,
    getLatestRevision(supplement).servingUnitLabel,
    locale,
  );
  const hasForecast = forecast.runOut.kind !== 'nothingDue';
  const headline = hasForecast
    ? formatStockForecast(forecast, today)
    : unitsText;

  return (
    <SummaryCard>
      <Column>
        <Row wraps>
          <Column minWidth={140}>
            {hasForecast && (
              <Caption color="onSummarySecondary">{unitsText}</Caption>
            )}
            <AppText
              variant="heading"
              color={forecast.isLow ? 'summaryAmber' : 'onSummary'}
            >
              {stockUnits === '0'
                ? 'Out of stock'
                : insertNonBreakingSpaces(headline)}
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
        <StockTrend input={input} depletionDate={forecast.depletionDate} />
        {lastRefill && (
          <Caption color="onSummarySecondary">
            Refilled {formatDateInSentence(lastRefill.date, today)} · +
            {formatUnits(lastRefill.units, lastRefill.unitLabel, locale)}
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

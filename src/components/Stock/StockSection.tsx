import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectStockForecast,
  selectStockForecastInput,
} from '../../store/selectors/stockSelectors';
import type { Stock } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { StockSheet, type StockSheetMode } from './StockSheet';
import { StockSummary } from './StockSummary';

export function StockSection({
  supplement,
  stock,
}: {
  supplement: Supplement;
  stock: Stock;
}): ReactElement {
  const input = useAppSelector(state =>
    selectStockForecastInput(state, supplement.id),
  );
  const forecast = useAppSelector(state =>
    selectStockForecast(state, supplement.id),
  );
  const [sheetMode, setSheetMode] = useState<StockSheetMode | null>(null);
  return (
    <Section title="Stock">
      {input && forecast ? (
        <StockSummary
          input={input}
          forecast={forecast}
          lastRefill={stock.lastRefill}
          onOpenSheet={setSheetMode}
        />
      ) : (
        <CardList>
          <ListRow
            leading={<IconTile icon="package-variant" />}
            title="Count your stock"
            subtitle="See how long it lasts, and get an alert before it runs out"
            onPress={() => setSheetMode('recount')}
          />
        </CardList>
      )}
      {sheetMode && (
        <StockSheet
          mode={sheetMode}
          supplement={supplement}
          stock={stock}
          onClose={() => setSheetMode(null)}
        />
      )}
    </Section>
  );
}

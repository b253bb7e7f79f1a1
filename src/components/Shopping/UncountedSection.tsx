import { useState, type ReactElement } from 'react';
import type { PlanSource } from '../../domain/planning/plannedDoses';
import { listUncountedSupplements } from '../../domain/planning/shoppingList';
import { UNCOUNTED_STOCK } from '../../domain/stock/stockCounts';
import type { Supplement } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { StockSheet } from '../Stock/StockSheet';
import { SupplementItemRow } from '../Supplements/SupplementItemRow';

/** The supplements that the list cannot cover. A row asks for the count. */
export function UncountedSection({
  source,
}: {
  source: PlanSource;
}): ReactElement | null {
  const [countedSupplement, setCountedSupplement] = useState<Supplement | null>(
    null,
  );
  const supplements = listUncountedSupplements(source);
  if (supplements.length === 0) {
    return null;
  }
  return (
    <Section title="Not counted">
      <CardList>
        {supplements.map(supplement => (
          <SupplementItemRow
            key={supplement.id}
            supplement={supplement}
            subtitle="Count it to see when it runs out"
            onPress={() => setCountedSupplement(supplement)}
          />
        ))}
      </CardList>
      {countedSupplement && (
        <StockSheet
          mode="recount"
          supplement={countedSupplement}
          stock={UNCOUNTED_STOCK}
          onClose={() => setCountedSupplement(null)}
        />
      )}
    </Section>
  );
}

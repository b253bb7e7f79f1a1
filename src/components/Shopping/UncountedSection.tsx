import { useState, type ReactElement } from 'react';
import type { PlanSource } from '../../domain/planning/plannedDoses';
import { listUncountedSupplements } from '../../domain/planning/shoppingList';
import { UNCOUNTED_STOCK } from '../../domain/stock/stockCounts';
import { getLatestRevision } from '../../domain/supplements/revisions';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { StockSheet } from '../Stock/StockSheet';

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
          <ListRow
            key={supplement.id}
            leading={
              <SupplementAvatar
                form={getLatestRevision(supplement).form}
                tint={supplement.tint}
              />
            }
            title={supplement.name}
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

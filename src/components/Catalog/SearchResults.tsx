import { memo, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { getHighlightWords } from '../../domain/catalog/searchHighlight';
import { hasDuplicateName } from '../../domain/products/productRanking';
import { useTheme } from '../../hooks/appearance/useTheme';
import { useCatalogSearch } from '../../hooks/catalog/useCatalogSearch';
import { useOpenProduct } from '../../hooks/products/useOpenProduct';
import { useProductQuery } from '../../hooks/products/useProductQuery';
import { searchProducts } from '../../storage/products/productSearch';
import { Section } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { ProductRow } from '../Products/ProductRow';
import { CatalogRow } from './CatalogRow';
import { ManualEntryChoices } from './ManualEntryChoices';
import { ResultSection } from './ResultSection';

/** Generic items lead when they match all of `query`, which then names no brand. */
export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const contentStyle = useScrollContentStyle();
  const { colors } = useTheme();
  const openProduct = useOpenProduct();
  const { kind, matches } = useCatalogSearch(query);
  const { result, isPending, hasFailed } = useProductQuery(
    searchProducts,
    query,
  );
  const products = result?.products ?? [];
  const highlightWords = getHighlightWords(query);
  const areItemsFirst = kind === 'exact' || kind === 'corrected';
  const isEmpty =
    kind !== 'pending' && !isPending && matches.length + products.length === 0;

  const itemSection = (
    <ResultSection
      title={kind === 'corrected' ? 'Did you mean' : 'Any brand'}
      query={query}
    >
      {matches.map(match => (
        <CatalogRow
          key={match.item.id}
          {...match}
          query={query}
          keepsTypedName={kind === 'branded'}
          highlightWords={highlightWords}
        />
      ))}
    </ResultSection>
  );
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <Column gap="card">
        {areItemsFirst && itemSection}
        {!result && !hasFailed && (
          <ActivityIndicator
            aria-label="Looking for products"
            color={colors.action}
          />
        )}
        <ResultSection
          title={result?.isApproximate ? 'Similar products' : 'Products'}
          query={query}
        >
          {products.map(product => (
            <ProductRow
              key={product.id}
              product={product}
              highlightWords={highlightWords}
              showsYear={hasDuplicateName(product, products)}
              onPress={() => openProduct(product)}
            />
          ))}
        </ResultSection>
        {!areItemsFirst && itemSection}
        {hasFailed && (
          <Banner
            tone="warning"
            title="Brands can’t be searched right now"
            message="The product list didn’t open, which can happen when the phone is short of space. The other ways of adding still work."
          />
        )}
        {isEmpty && !hasFailed && (
          <Banner
            tone="neutral"
            icon="magnify-close"
            title={`Nothing found for “${query}”`}
            message="Check the spelling, or add it yourself."
          />
        )}
        <Section title="Not in the list?">
          <ManualEntryChoices name={query} includesPhoto />
        </Section>
      </Column>
    </ScrollView>
  );
});

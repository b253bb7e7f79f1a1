import { memo, type ReactElement } from 'react';
import { applyTypedStrength } from '../../domain/catalog/typedStrength';
import { formatServing } from '../../helpers/label.helper';
import { formatStrength } from '../../helpers/supplement.helper';
import { capitalizeText, formatCount } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import type { CatalogItem } from '../../types/catalog.type';
import type { LocaleSettings } from '../../types/services.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { HighlightedText } from './HighlightedText';

function describeItem(
  item: CatalogItem,
  hasTypedStrength: boolean,
  locale: LocaleSettings,
): string {
  const strength = formatStrength(item, item.servingSize, locale);
  if (!strength) {
    return formatCount(
      item.nutrients.length + item.otherIngredients.length,
      'ingredient',
    );
  }
  return hasTypedStrength
    ? `${strength} in ${formatServing(item, locale)}`
    : `Typically ${strength}`;
}

interface CatalogRowProps {
  item: CatalogItem;
  matchedAlias?: string | null;
  /** A strength in it replaces the item's. */
  query?: string;
  /** Makes `query` the name of the new supplement. */
  keepsTypedName?: boolean;
  highlightWords?: readonly string[];
}

export const CatalogRow = memo(function CatalogRow({
  item,
  matchedAlias = null,
  query = '',
  keepsTypedName = false,
  highlightWords = [],
}: CatalogRowProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const typedItem = applyTypedStrength(item, query);
  const hasTypedStrength = typedItem !== item;
  const name = keepsTypedName ? capitalizeText(query) : item.name;
  return (
    <ListRow
      leading={<SupplementAvatar form={item.defaultForm} tint={item.tint} />}
      title={<HighlightedText text={item.name} words={highlightWords} />}
      subtitle={
        matchedAlias === null || hasTypedStrength ? (
          describeItem(typedItem, hasTypedStrength, locale)
        ) : (
          <>
            Also called{' '}
            <HighlightedText text={matchedAlias} words={highlightWords} />
          </>
        )
      }
      trailing={<Icon name="plus-circle-outline" size={26} />}
      onPress={() =>
        navigation.navigate('SupplementEditor', {
          kind: 'catalog',
          item: { ...typedItem, name },
        })
      }
    />
  );
});

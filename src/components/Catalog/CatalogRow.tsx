import type { ReactElement } from 'react';
import { formatStrength } from '../../helpers/supplement.helper';
import { formatCount, joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import type { CatalogItem, CatalogMatch } from '../../types/catalog.type';
import type { LocaleSettings } from '../../types/services.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { CATEGORY_NAMES } from './categories';
import { HighlightedText } from './HighlightedText';

function describeItem(item: CatalogItem, locale: LocaleSettings): string {
  const strength = formatStrength(item, item.servingSize, locale);
  const rowCount = item.nutrients.length + item.otherIngredients.length;
  return joinDetails([
    CATEGORY_NAMES[item.category],
    strength ? `typically ${strength}` : formatCount(rowCount, 'ingredient'),
  ]);
}

interface CatalogRowProps {
  match: CatalogMatch;
  highlightWords: readonly string[];
}

export function CatalogRow({
  match: { item, matchedAlias },
  highlightWords,
}: CatalogRowProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <ListRow
      leading={<SupplementAvatar form={item.defaultForm} tint={item.tint} />}
      title={<HighlightedText text={item.name} words={highlightWords} />}
      subtitle={
        matchedAlias === null ? (
          describeItem(item, locale)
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
          catalogId: item.id,
        })
      }
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import {
  describeProductContents,
  formatPackSize,
  TINTS_BY_FORM,
} from '../../helpers/product.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { ProductSummary } from '../../types/product.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { HighlightedText } from '../Catalog/HighlightedText';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';

interface ProductRowProps {
  product: ProductSummary;
  highlightWords?: readonly string[];
  showsPackSize?: boolean;
  showsYear?: boolean;
  /** Defaults to a plus sign when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ProductRow({
  product,
  highlightWords = [],
  showsPackSize = false,
  showsYear = false,
  onPress,
  trailing = onPress && <Icon name="plus-circle-outline" size={26} />,
}: ProductRowProps): ReactElement {
  const locale = useLocale();
  const { brand, name, form, labelYear } = product;
  return (
    <ListRow
      leading={<SupplementAvatar form={form} tint={TINTS_BY_FORM[form]} />}
      overline={
        brand !== '' && <HighlightedText text={brand} words={highlightWords} />
      }
      title={<HighlightedText text={name} words={highlightWords} />}
      subtitle={insertNonBreakingSpaces(
        joinDetails([
          describeProductContents(product, locale),
          showsPackSize && formatPackSize(product, locale),
          showsYear && `${labelYear} label`,
        ]),
      )}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

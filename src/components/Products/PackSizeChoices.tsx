import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { toFieldText } from '../../forms/numberFields';
import { formatUnits } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { Editor } from '../../hooks/editor/useEditorForm';
import type { ProductSummary } from '../../types/product.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { Field } from '../Form/Field';

const LABEL = 'Pack size';

interface PackSizeChoicesProps {
  product: ProductSummary;
  editor: Editor;
}

/** Fills the stock of a product that is sold in several pack sizes. */
export function PackSizeChoices({
  product,
  editor,
}: PackSizeChoicesProps): ReactElement | null {
  const locale = useLocale();
  const [unit, stockUnits] = useWatch({
    control: editor.form.control,
    name: ['content.servingUnitLabel', 'stockUnits'],
  });
  if (product.packSizes.length < 2 || unit !== product.servingUnitLabel) {
    return null;
  }
  return (
    <Field label={LABEL}>
      <ChipGroup
        label={LABEL}
        options={product.packSizes.map(size => ({
          value: toFieldText(size, locale),
          label: formatUnits(size, unit, locale),
        }))}
        value={stockUnits}
        onChange={editor.setPackSize}
      />
    </Field>
  );
}

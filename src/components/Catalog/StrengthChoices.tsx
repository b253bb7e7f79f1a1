import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getCatalogItem, setItemAmounts } from '../../domain/catalog/catalog';
import { parsePartialLabel } from '../../forms/editorForm';
import { listLabelLines } from '../../helpers/label.helper';
import { formatUnits } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { Editor } from '../../hooks/editor/useEditorForm';
import { ChipGroup } from '../Controls/ChipGroup';
import { Field } from '../Form/Field';

interface StrengthChoicesProps {
  catalogId: string;
  editor: Editor;
}

/** The amounts that are common on real labels. Hidden once the rows differ from the catalog's, which a choice would replace. */
export function StrengthChoices({
  catalogId,
  editor,
}: StrengthChoicesProps): ReactElement | null {
  const locale = useLocale();
  const item = getCatalogItem(catalogId);
  const content = useWatch({ control: editor.form.control, name: 'content' });

  const variants = (item.commonAmounts ?? []).map(amounts =>
    setItemAmounts(item, amounts),
  );
  if (
    variants.length < 2 ||
    !isDeepEqual(listRowKeys(content), listRowKeys(item))
  ) {
    return null;
  }
  const lines = listLabelLines(parsePartialLabel(content, locale), locale);
  const names = listLabelLines(item, locale).map(({ name }) => name);
  const subject = names.length > 1 ? names.join(' / ') : 'Common strengths';
  const label = `${subject}, in ${formatUnits(item.servingSize, item.servingUnitLabel, locale)}`;
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={variants.map(variant => ({
          value: variant,
          label: listLabelLines(variant, locale)
            .map(({ amountText }) => amountText)
            .join(' / '),
        }))}
        value={
          variants.find(variant =>
            isDeepEqual(listLabelLines(variant, locale), lines),
          ) ?? item
        }
        onChange={editor.setLabelAmounts}
      />
    </Field>
  );
}

function listRowKeys(label: {
  nutrients: { nutrientId: string }[];
  otherIngredients: { name: string }[];
}): string[] {
  return [
    ...label.nutrients.map(row => row.nutrientId),
    ...label.otherIngredients.map(row => row.name),
  ];
}

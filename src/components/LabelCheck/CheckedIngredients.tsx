import type { ReactElement } from 'react';
import { toLabelLine } from '../../helpers/label.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { EditableLabelReview } from '../../hooks/label/useLabelReview';
import { CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { AmountRow } from '../Label/AmountRow';
import { RemoveButton } from '../Label/RemoveButton';

export function CheckedIngredients({
  review: { label, removeIngredient },
}: {
  review: EditableLabelReview;
}): ReactElement | null {
  const locale = useLocale();
  if (label.otherIngredients.length === 0) {
    return null;
  }
  return (
    <Section title="Other ingredients">
      <CardList>
        {label.otherIngredients.map((row, index) => (
          <AmountRow
            key={index}
            {...toLabelLine(row, locale)}
            trailing={
              <RemoveButton
                subject={row.name}
                onPress={() => removeIngredient(row.name)}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { getNutrient } from '../../domain/nutrients/nutrients';
import { formatLabelAmount } from '../../helpers/number.helper';
import {
  formatConversion,
  formatTargetShare,
} from '../../helpers/serving.helper';
import { describeNutrientForm } from '../../helpers/supplement.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectNutrientReferences } from '../../store/selectors/profileSelectors';
import type { RevisionContent } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';

interface LabelSectionProps {
  content: RevisionContent;
  onEdit: () => void;
}

export function LabelSection({
  content: { nutrients, otherIngredients },
  onEdit,
}: LabelSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const references = useAppSelector(selectNutrientReferences);
  return (
    <Section title="In each serving">
      <CardList>
        {nutrients.map(row => (
          <ListRow
            key={row.nutrientId}
            title={getNutrient(row.nutrientId).name}
            subtitle={joinDetails([
              formatConversion(row, locale),
              formatTargetShare(row, references, locale),
              describeNutrientForm(row, locale),
            ])}
            value={formatLabelAmount(row.amount, row.unit, locale)}
            onPress={() =>
              navigation.navigate('NutrientDetail', {
                nutrientId: row.nutrientId,
              })
            }
          />
        ))}
        {otherIngredients.map(({ name, amount, unit }, index) => (
          <ListRow
            key={index}
            title={name}
            value={
              amount === null
                ? undefined
                : formatLabelAmount(amount, unit, locale)
            }
          />
        ))}
        {nutrients.length + otherIngredients.length === 0 && (
          <ListRow
            title="Add the label’s amounts"
            subtitle="Without them, it doesn’t count toward your totals"
            onPress={onEdit}
          />
        )}
      </CardList>
    </Section>
  );
}

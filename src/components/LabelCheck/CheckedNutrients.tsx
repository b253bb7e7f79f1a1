import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/dimensions';
import {
  formatServing,
  toLabelLine,
  type LabelLine,
} from '../../helpers/label.helper';
import { describeNutrientForm } from '../../helpers/supplement.helper';
import {
  capitalizeText,
  joinAccessibilityLabel,
} from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { EditableLabelReview } from '../../hooks/label/useLabelReview';
import type { NutrientAmount } from '../../types/supplement.type';
import { PressableArea } from '../Controls/PressableArea';
import { Caption } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { Section } from '../Display/Section';
import { AmountRow } from '../Label/AmountRow';
import { NutrientSheet } from './NutrientSheet';
import { ServingSheet } from './ServingSheet';

type OpenSheet =
  | { kind: 'serving' }
  /** `row` is absent for a new nutrient. */
  | { kind: 'nutrient'; row?: NutrientAmount };

interface EditableRowProps extends LabelLine {
  note?: string | null;
  isConfirmed?: boolean;
  onPress: () => void;
}

function EditableRow({
  name,
  amountText,
  note,
  isConfirmed,
  onPress,
}: EditableRowProps): ReactElement {
  return (
    <PressableArea
      aria-label={joinAccessibilityLabel([
        name,
        amountText,
        note,
        isConfirmed && 'confirmed',
      ])}
      onPress={onPress}
      style={styles.row}
    >
      <AmountRow
        name={name}
        amountText={amountText}
        note={note && capitalizeText(note)}
        trailing={
          <Icon
            name={isConfirmed ? 'check-circle' : 'pencil-outline'}
            color={isConfirmed ? 'brand' : 'textSecondary'}
            size={17}
          />
        }
      />
    </PressableArea>
  );
}

/** The serving and the accepted nutrients, each of which opens its correction sheet. */
export function CheckedNutrients({
  review,
}: {
  review: EditableLabelReview;
}): ReactElement {
  const locale = useLocale();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { label, setNutrient, setServing } = review;
  const editedRow = sheet?.kind === 'nutrient' ? sheet.row : undefined;
  return (
    <Section
      title="In each serving"
      action={{
        label: 'Add nutrient',
        onPress: () => setSheet({ kind: 'nutrient' }),
      }}
    >
      <CardList>
        <EditableRow
          name="Serving size"
          amountText={formatServing(label, locale) ?? 'Not known yet'}
          onPress={() => setSheet({ kind: 'serving' })}
        />
        {label.nutrients.map(row => (
          <EditableRow
            key={row.nutrientId}
            {...toLabelLine(row, locale)}
            note={describeNutrientForm(row, locale)}
            isConfirmed={label.confirmedNutrientIds.includes(row.nutrientId)}
            onPress={() => setSheet({ kind: 'nutrient', row })}
          />
        ))}
      </CardList>
      <Caption>
        {label.confirmedNutrientIds.length > 0 &&
          'A check mark means the amount agrees with the percentage or second unit beside it. '}
        Tap a row to correct it.
      </Caption>
      {sheet?.kind === 'serving' && (
        <ServingSheet
          serving={label}
          onSubmit={setServing}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'nutrient' && (
        <NutrientSheet
          title={editedRow ? 'Correct this amount' : 'Add a nutrient'}
          initialRow={editedRow}
          excludedIds={label.nutrients.map(row => row.nutrientId)}
          onSubmit={row => setNutrient(row.nutrientId, row)}
          onRemove={
            editedRow && (() => setNutrient(editedRow.nutrientId, null))
          }
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});

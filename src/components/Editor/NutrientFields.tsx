import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getNutrient } from '../../domain/nutrients/nutrients';
import { parseNutrientRow } from '../../forms/editorForm';
import {
  formatConversion,
  formatTargetShare,
} from '../../helpers/serving.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectNutrientReferences } from '../../store/selectors/profileSelectors';
import { AppText, Caption } from '../Display/AppText';
import { Field } from '../Form/Field';
import { TextField } from '../Form/TextField';
import { Column, Row } from '../Layout/Flex';
import { RemoveButton } from './RemoveButton';
import { UnitField } from './UnitField';
import {
  BetaCaroteneField,
  VitaminEFormField,
  type RowProps,
} from './VitaminFormFields';

/** One label row. It subscribes to its own values only, so typing re-renders no other row. */
export const NutrientFields = memo(function NutrientFields({
  control,
  index,
  nutrientId,
  onRemove,
}: RowProps & {
  nutrientId: string;
  onRemove: (index: number) => void;
}): ReactElement {
  const locale = useLocale();
  const references = useAppSelector(selectNutrientReferences);
  const name = `content.nutrients.${index}` as const;
  const amount = useController({ control, name: `${name}.amount` });
  const unit = useController({ control, name: `${name}.unit` });
  const row = parseNutrientRow(useWatch({ control, name }), locale);
  const hint =
    row &&
    (formatConversion(row, locale) ??
      formatTargetShare(row, references, locale));
  const nutrient = getNutrient(nutrientId);
  return (
    <Column gap="xs" style={styles.row}>
      <Field
        error={(amount.fieldState.error ?? unit.fieldState.error)?.message}
      >
        <Row wraps gap="xs">
          <Column minWidth={100}>
            <AppText variant="bodyStrong">{nutrient.name}</AppText>
            {hint ? <Caption>{hint}</Caption> : null}
          </Column>
          <Row gap="xs" minWidth={190}>
            <Column fills>
              <TextField
                label={`${nutrient.name} amount`}
                isLabelHidden
                inputMode="decimal"
                autoFocus={amount.field.value === ''}
                value={amount.field.value}
                isInvalid={amount.fieldState.invalid}
                onChangeText={amount.field.onChange}
              />
            </Column>
            <Column fills>
              <UnitField
                nutrient={nutrient}
                value={unit.field.value}
                isInvalid={unit.fieldState.invalid}
                onChange={unit.field.onChange}
              />
            </Column>
            <RemoveButton
              subject={nutrient.name}
              onPress={() => onRemove(index)}
            />
          </Row>
        </Row>
      </Field>
      {nutrientId === 'vitamin-e' && (
        <VitaminEFormField control={control} index={index} />
      )}
      {nutrientId === 'vitamin-a' && (
        <BetaCaroteneField control={control} index={index} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

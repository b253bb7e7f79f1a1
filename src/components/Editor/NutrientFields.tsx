import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getNutrient } from '../../domain/nutrients';
import { parseNutrientRow, type EditorControl } from '../../forms/editorForm';
import {
  formatConversion,
  formatTargetShare,
} from '../../helpers/serving.helper';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { selectNutrientReferences } from '../../store/selectors/nutrientSelectors';
import { AppText, Caption } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { TextField } from '../Form/TextField';
import { Column, Row } from '../Layout/Flex';
import { RemoveButton } from './RemoveButton';
import { UnitField } from './UnitField';

const VITAMIN_E_FORMS = [
  { value: 'natural', label: 'Natural (d-alpha)' },
  { value: 'synthetic', label: 'Synthetic (dl-alpha)' },
] as const;

interface RowProps {
  control: EditorControl;
  index: number;
}

function VitaminEFormField({ control, index }: RowProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: `content.nutrients.${index}.eForm`,
  });
  return (
    <Field error={fieldState.error?.message}>
      <ChipGroup
        label="Form of vitamin E"
        options={VITAMIN_E_FORMS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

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
        <ControlledTextField
          control={control}
          name={`${name}.betaCarotenePercent`}
          label="Share as beta-carotene"
          placeholder="0"
          suffix="%"
          inputMode="decimal"
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

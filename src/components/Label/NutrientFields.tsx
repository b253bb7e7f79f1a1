import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getNutrient } from '../../domain/nutrients/nutrients';
import {
  listAmountCorrections,
  parseNutrientRow,
  type NutrientValues,
} from '../../forms/nutrientForm';
import {
  formatConversion,
  formatTargetShare,
} from '../../helpers/serving.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectNutrientReferences } from '../../store/selectors/profileSelectors';
import { Chip } from '../Controls/Chip';
import { AppText, Caption } from '../Display/AppText';
import { Field } from '../Form/Field';
import { TextField } from '../Form/TextField';
import { Column, Row } from '../Layout/Flex';
import { RemoveButton } from './RemoveButton';
import { UnitField } from './UnitField';
import { BetaCaroteneField, VitaminEFormField } from './VitaminFormFields';

const DFE_HINT = 'No “DFE” on the label? Choose mcg as the unit.';

interface NutrientFieldsProps {
  values: NutrientValues;
  errors?: Pick<FieldErrors<NutrientValues>, 'amount' | 'betaCarotenePercent'>;
  autoFocus?: boolean;
  onChange: (values: NutrientValues) => void;
  onRemove?: () => void;
}

/** The inputs of one label row. */
export function NutrientFields({
  values,
  errors,
  autoFocus,
  onChange,
  onRemove,
}: NutrientFieldsProps): ReactElement {
  const locale = useLocale();
  const references = useAppSelector(selectNutrientReferences);
  const nutrient = getNutrient(values.nutrientId);
  const row = parseNutrientRow(values, locale);
  const hint =
    row &&
    (formatConversion(row, locale) ??
      formatTargetShare(row, references, locale));
  const amountError = errors?.amount?.message;
  const corrections = amountError ? listAmountCorrections(values, locale) : [];
  const changeAmount = (changes: Partial<NutrientValues>): void =>
    onChange({ ...values, ...changes, isAmountAccepted: false });
  return (
    <Column gap="xs" style={styles.row}>
      <Field
        error={amountError}
        hint={values.unit === 'mcgDFE' ? DFE_HINT : undefined}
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
                autoFocus={autoFocus}
                value={values.amount}
                isInvalid={amountError !== undefined}
                onChangeText={amount => changeAmount({ amount })}
              />
            </Column>
            <Column fills>
              <UnitField
                nutrient={nutrient}
                value={values.unit}
                onChange={unit => changeAmount({ unit })}
              />
            </Column>
            {onRemove && (
              <RemoveButton subject={nutrient.name} onPress={onRemove} />
            )}
          </Row>
        </Row>
      </Field>
      {corrections.length > 0 && (
        <Row wraps gap="xs" rowGap="none">
          {corrections.map(({ label, value }) => (
            <Chip key={label} label={label} onPress={() => onChange(value)} />
          ))}
        </Row>
      )}
      {nutrient.id === 'vitamin-e' && (
        <VitaminEFormField
          value={values.eForm}
          onChange={eForm => onChange({ ...values, eForm })}
        />
      )}
      {nutrient.id === 'vitamin-a' && (
        <BetaCaroteneField
          value={values.betaCarotenePercent}
          error={errors?.betaCarotenePercent?.message}
          onChangeText={betaCarotenePercent =>
            onChange({ ...values, betaCarotenePercent })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

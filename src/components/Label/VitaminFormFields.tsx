import type { ReactElement } from 'react';
import type { SingleChoiceProps } from '../../types/option.type';
import type { NutrientAmount } from '../../types/supplement.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { Caption } from '../Display/AppText';
import { Field } from '../Form/Field';
import { TextField, type TextFieldProps } from '../Form/TextField';
import { Column, Row } from '../Layout/Flex';

const VITAMIN_E_FORMS = [
  { value: 'natural', label: 'Natural (d-alpha)' },
  { value: 'synthetic', label: 'Synthetic (dl-alpha)' },
  { value: null, label: 'Not stated' },
] as const;
const UNSTATED_FORM_HINT = 'Counted as synthetic, to be on the safe side.';

export function VitaminEFormField({
  value,
  onChange,
}: Pick<
  SingleChoiceProps<NutrientAmount['eForm']>,
  'value' | 'onChange'
>): ReactElement {
  return (
    <Field hint={value === null ? UNSTATED_FORM_HINT : undefined}>
      <ChipGroup
        label="Form of vitamin E"
        options={VITAMIN_E_FORMS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function BetaCaroteneField(
  fieldProps: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>,
): ReactElement {
  const label = 'Share as beta-carotene';
  return (
    <Row wraps gap="xs">
      <Column minWidth={170}>
        <Caption variant="captionStrong">{label}</Caption>
        <Caption>Not counted toward the limit</Caption>
      </Column>
      <Column minWidth={80}>
        <TextField
          label={label}
          isLabelHidden
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          {...fieldProps}
        />
      </Column>
    </Row>
  );
}

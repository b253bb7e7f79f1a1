import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { ChipGroup } from '../Controls/ChipGroup';
import { Caption } from '../Display/AppText';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { Column, Row } from '../Layout/Flex';

const VITAMIN_E_FORMS = [
  { value: 'natural', label: 'Natural (d-alpha)' },
  { value: 'synthetic', label: 'Synthetic (dl-alpha)' },
] as const;

export interface RowProps {
  control: EditorControl;
  index: number;
}

export function VitaminEFormField({ control, index }: RowProps): ReactElement {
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

export function BetaCaroteneField({ control, index }: RowProps): ReactElement {
  const label = 'Share as beta-carotene';
  return (
    <Row wraps gap="xs">
      <Column minWidth={170}>
        <Caption variant="captionStrong">{label}</Caption>
        <Caption>Not counted toward the limit</Caption>
      </Column>
      <Column minWidth={80}>
        <ControlledTextField
          control={control}
          name={`content.nutrients.${index}.betaCarotenePercent`}
          label={label}
          isLabelHidden
          placeholder="0"
          suffix="%"
          inputMode="decimal"
        />
      </Column>
    </Row>
  );
}

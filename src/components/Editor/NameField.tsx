import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SIZES } from '../../constants/dimensions';
import type { EditorControl } from '../../forms/editorForm';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Field } from '../Form/Field';
import { TextField } from '../Form/TextField';
import { Column, Row } from '../Layout/Flex';

export function NameField({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'name' });
  const [form, tint] = useWatch({ control, name: ['content.form', 'tint'] });
  return (
    <Field label="Name" error={fieldState.error?.message}>
      <Row>
        <SupplementAvatar form={form} tint={tint} size={SIZES.field} />
        <Column fills>
          <TextField
            label="Name"
            isLabelHidden
            placeholder="What the bottle says"
            value={field.value}
            isInvalid={fieldState.invalid}
            onChangeText={field.onChange}
          />
        </Column>
      </Row>
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import {
  hasLabelErrors,
  parsePartialLabel,
  type EditorControl,
} from '../../forms/editorForm';
import { useLocale } from '../../hooks/app/useLocale';
import { Field } from '../Form/Field';
import { LabelCard } from '../Label/LabelCard';

const ERROR_MESSAGE = 'The label needs correcting. Tap Edit.';

interface CollapsedLabelProps {
  control: EditorControl;
  sourceText?: string;
  onEdit: () => void;
}

export function CollapsedLabel({
  control,
  ...cardProps
}: CollapsedLabelProps): ReactElement {
  const locale = useLocale();
  const content = useWatch({ control, name: 'content' });
  const { errors } = useFormState({ control });
  return (
    <Field error={hasLabelErrors(errors) ? ERROR_MESSAGE : undefined}>
      <LabelCard label={parsePartialLabel(content, locale)} {...cardProps} />
    </Field>
  );
}

import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Controls/Button';
import { LabelFields } from '../../components/Editor/LabelFields';
import { ControlledTextField } from '../../components/Form/ControlledTextField';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { hasLabelErrors } from '../../forms/editorForm';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { Editor } from '../../hooks/editor/useEditorForm';

/** Edits the editor's own form, so going back keeps every change. */
export function LabelEditorScreen({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const navigation = useAppNavigation();
  const { control, handleSubmit, clearErrors } = editor.form;
  const { errors, submitCount } = useFormState({ control });
  const [hadErrorsOnOpen] = useState(Object.keys(errors).length > 0);

  const submitLabel = handleSubmit(
    () => navigation.goBack(),
    formErrors => {
      if (hasLabelErrors(formErrors)) {
        return;
      }
      // An error outside the label, such as a blank name, is premature before Save.
      if (!hadErrorsOnOpen) {
        clearErrors();
      }
      navigation.goBack();
    },
  );
  return (
    <ScrollScreen
      header={<StackHeader title="Edit the label" />}
      footer={<Button label="Done" onPress={submitLabel} />}
      submitCount={submitCount}
    >
      <ControlledTextField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
      />
      <LabelFields editor={editor} />
    </ScrollScreen>
  );
}

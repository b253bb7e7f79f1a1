import type { ReactElement } from 'react';
import type { Editor } from '../../hooks/editor/useEditorForm';
import { NutrientsSection } from './NutrientsSection';
import { OtherIngredientsSection } from './OtherIngredientsSection';
import { ServingFields } from './ServingFields';

/** Every input of the label, inline in the editor or on the label's own screen. */
export function LabelFields({ editor }: { editor: Editor }): ReactElement {
  return (
    <>
      <ServingFields editor={editor} />
      <NutrientsSection control={editor.form.control} />
      <OtherIngredientsSection control={editor.form.control} />
    </>
  );
}

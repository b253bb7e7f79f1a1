import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StrengthChoices } from '../../components/Catalog/StrengthChoices';
import { CollapsedLabel } from '../../components/Editor/CollapsedLabel';
import { CorrectionSheet } from '../../components/Editor/CorrectionSheet';
import { EditorFooter } from '../../components/Editor/EditorFooter';
import { LabelFields } from '../../components/Editor/LabelFields';
import { NameField } from '../../components/Editor/NameField';
import { PreferencesSection } from '../../components/Editor/PreferencesSection';
import { StockFields } from '../../components/Editor/StockFields';
import { Banner } from '../../components/Feedback/Banner';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { Deferred } from '../../components/Layout/Deferred';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import {
  MedicineOffer,
  openMedicineSearch,
} from '../../components/Medicines/MedicineOffer';
import { PackSizeChoices } from '../../components/Products/PackSizeChoices';
import { FindingList } from '../../components/Safety/FindingList';
import { ScheduleEditor } from '../../components/Schedule/ScheduleEditor';
import { DeleteSupplementButton } from '../../components/Supplements/DeleteSupplementButton';
import { describeProductLabel } from '../../helpers/product.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDraftChecks } from '../../hooks/editor/useDraftChecks';
import { useDraftSaving } from '../../hooks/editor/useDraftSaving';
import type { Editor } from '../../hooks/editor/useEditorForm';
import { selectSupplement } from '../../store/selectors/baseSelectors';
import { NEW_DRAFT_ID } from '../../store/selectors/editorSelectors';
import type { EditorSource } from '../../types/navigation.type';

function describeSource(source: EditorSource, brand: string): string {
  switch (source.kind) {
    case 'catalog':
      return 'Typical amounts · check your own label';
    case 'label':
      return 'From the label you checked';
    case 'product':
      return `${describeProductLabel(source.product)} · check it matches`;
    default:
      return brand;
  }
}

interface SupplementEditorScreenProps {
  source: EditorSource;
  editor: Editor;
  onEditLabel: () => void;
}

export function SupplementEditorScreen({
  source,
  editor,
  onEditLabel,
}: SupplementEditorScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const supplement = useAppSelector(state =>
    source.kind === 'existing'
      ? selectSupplement(state, source.supplementId)
      : undefined,
  );
  const { control, getValues } = editor.form;
  const { isDirty, submitCount } = useFormState({ control });
  const brand = useWatch({ control, name: 'brand' });
  const checks = useDraftChecks(editor.form, supplement?.id);
  const [destination, setDestination] = useState<
    'list' | 'medicineSearch' | null
  >(null);
  const finishEditing = (): void => setDestination('list');
  const { submitDraft, correctionQuestion } = useDraftSaving(
    supplement?.id,
    finishEditing,
  );

  // Navigation must follow the render that disables the discard guard.
  useEffect(() => {
    if (destination !== null) {
      navigation.popTo('Tabs', { screen: 'Supplements' });
    }
    if (destination === 'medicineSearch') {
      openMedicineSearch(navigation, getValues('name'));
    }
  }, [destination, navigation, getValues]);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={supplement ? 'Edit supplement' : 'New supplement'}
        />
      }
      footer={
        <EditorFooter
          control={control}
          checks={checks}
          onSave={() => editor.submitForm(submitDraft)}
        />
      }
      submitCount={submitCount}
    >
      {source.kind === 'catalog' && !editor.isLabelCollapsed && (
        <Banner
          tone="info"
          message="These are typical amounts. Check them against your own label."
        />
      )}
      <NameField control={control} />
      {!supplement && (
        <MedicineOffer
          name={checks.name}
          discardsForm
          onAccept={() => setDestination('medicineSearch')}
        />
      )}
      {source.kind === 'catalog' && (
        <StrengthChoices catalogId={source.item.id} editor={editor} />
      )}
      {editor.isLabelCollapsed ? (
        <CollapsedLabel
          control={control}
          sourceText={describeSource(source, brand)}
          onEdit={onEditLabel}
        />
      ) : (
        <LabelFields editor={editor} />
      )}
      <Deferred>
        <ScheduleEditor form={editor.form} supplement={supplement} />
        <FindingList
          findings={checks.findings}
          supplementId={supplement?.id ?? NEW_DRAFT_ID}
          isPreview
        />
        <StockFields editor={editor}>
          {source.kind === 'product' && (
            <PackSizeChoices product={source.product} editor={editor} />
          )}
        </StockFields>
        <PreferencesSection control={control} />
        {supplement && (
          <DeleteSupplementButton
            supplement={supplement}
            onDeleted={finishEditing}
          />
        )}
      </Deferred>
      <DiscardGuard hasUnsavedInput={isDirty && destination === null} />
      {correctionQuestion && <CorrectionSheet {...correctionQuestion} />}
    </ScrollScreen>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { CorrectionSheet } from '../../components/Editor/CorrectionSheet';
import { EditorFooter } from '../../components/Editor/EditorFooter';
import { NutrientsSection } from '../../components/Editor/NutrientsSection';
import { OtherIngredientsSection } from '../../components/Editor/OtherIngredientsSection';
import { PreferencesSection } from '../../components/Editor/PreferencesSection';
import { ProductFields } from '../../components/Editor/ProductFields';
import { SourceNotice } from '../../components/Editor/SourceNotice';
import { ControlledTextField } from '../../components/Form/ControlledTextField';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { Deferred } from '../../components/Layout/Deferred';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { FindingList } from '../../components/Safety/FindingList';
import { ScheduleEditor } from '../../components/Schedule/ScheduleEditor';
import { DeleteSupplementButton } from '../../components/Supplements/DeleteSupplementButton';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDraftChecks } from '../../hooks/editor/useDraftChecks';
import { useDraftSaving } from '../../hooks/editor/useDraftSaving';
import { useEditorForm } from '../../hooks/editor/useEditorForm';
import { selectSupplement } from '../../store/selectors/baseSelectors';
import type { ScreenProps } from '../../types/navigation.type';

export function SupplementEditorScreen({
  route,
  navigation,
}: ScreenProps<'SupplementEditor'>): ReactElement {
  const source = route.params;
  const supplement = useAppSelector(state =>
    source.kind === 'existing'
      ? selectSupplement(state, source.supplementId)
      : undefined,
  );
  const { form, savedValues, changeUnit } = useEditorForm(source);
  const { control, formState } = form;
  const checks = useDraftChecks(form, supplement?.id);
  const [isFinished, setIsFinished] = useState(false);
  const finishEditing = (): void => setIsFinished(true);
  const { submitDraft, correctionQuestion } = useDraftSaving(
    supplement?.id,
    finishEditing,
  );

  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Tabs', { screen: 'Supplements' });
    }
  }, [isFinished, navigation]);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={supplement ? 'Edit supplement' : 'New supplement'}
        />
      }
      footer={
        <EditorFooter checks={checks} onSave={form.handleSubmit(submitDraft)} />
      }
      submitCount={formState.submitCount}
    >
      <SourceNotice source={source} />
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What the bottle says"
      />
      <ProductFields
        control={control}
        savedValues={savedValues}
        onUnitChange={changeUnit}
      />
      <NutrientsSection control={control} />
      <FindingList findings={checks.findings} isPreview />
      <OtherIngredientsSection control={control} />
      <Deferred>
        <ScheduleEditor control={control} supplement={supplement} />
        <PreferencesSection control={control} />
        {supplement && (
          <DeleteSupplementButton
            supplement={supplement}
            onDeleted={finishEditing}
          />
        )}
      </Deferred>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isFinished} />
      {correctionQuestion && <CorrectionSheet {...correctionQuestion} />}
    </ScrollScreen>
  );
}

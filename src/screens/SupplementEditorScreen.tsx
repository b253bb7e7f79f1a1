import { useEffect, useState, type ReactElement } from 'react';
import { CorrectionSheet } from '../components/Editor/CorrectionSheet';
import { EditorFooter } from '../components/Editor/EditorFooter';
import { NutrientsSection } from '../components/Editor/NutrientsSection';
import { OtherIngredientsSection } from '../components/Editor/OtherIngredientsSection';
import { PreferencesSection } from '../components/Editor/PreferencesSection';
import { ProductFields } from '../components/Editor/ProductFields';
import { ScheduleEditor } from '../components/Editor/ScheduleEditor';
import { SourceNotice } from '../components/Editor/SourceNotice';
import { ControlledTextField } from '../components/Form/ControlledTextField';
import { DiscardGuard } from '../components/Form/DiscardGuard';
import { ScrollScreen } from '../components/Layout/ScrollScreen';
import { StackHeader } from '../components/Layout/StackHeader';
import { LimitWarningBanner } from '../components/Nutrients/LimitWarningBanner';
import { DeleteSupplementButton } from '../components/Supplements/DeleteSupplementButton';
import { LifeStageCautions } from '../components/Supplements/LifeStageCautions';
import { showChangeFailedToast, showToast } from '../helpers/toast.helper';
import { useAppSelector, useAppStore } from '../hooks/useAppStore';
import { useDraftChecks } from '../hooks/useDraftChecks';
import { useEditorForm } from '../hooks/useEditorForm';
import { selectSupplement } from '../store/selectors/baseSelectors';
import { selectChangesLoggedAmounts } from '../store/selectors/editorSelectors';
import {
  addSupplement,
  updateSupplement,
} from '../store/thunks/supplementThunks';
import type { ScreenProps } from '../types/navigation.type';
import type { SupplementDraft } from '../types/supplement.type';

export function SupplementEditorScreen({
  route,
  navigation,
}: ScreenProps<'SupplementEditor'>): ReactElement {
  const source = route.params;
  const { dispatch, getState } = useAppStore();
  const supplement = useAppSelector(state =>
    source.kind === 'existing'
      ? selectSupplement(state, source.supplementId)
      : undefined,
  );
  const { form, savedValues } = useEditorForm(source);
  const { control, formState } = form;
  const checks = useDraftChecks(form, supplement?.id);
  const [status, setStatus] = useState<'editing' | 'saving' | 'finished'>(
    'editing',
  );
  const [draftAwaitingReason, setDraftAwaitingReason] =
    useState<SupplementDraft | null>(null);

  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => {
    if (status === 'finished') {
      navigation.popTo('Tabs', { screen: 'Supplements' });
    }
  }, [status, navigation]);

  const saveDraft = async (
    draft: SupplementDraft,
    options?: { isCorrection: boolean },
  ): Promise<void> => {
    setDraftAwaitingReason(null);
    setStatus('saving');
    try {
      await dispatch(
        supplement
          ? updateSupplement(supplement.id, draft, options)
          : addSupplement(draft),
      );
      setStatus('finished');
      showToast({ message: `${draft.name} saved` });
    } catch {
      setStatus('editing');
      showChangeFailedToast();
    }
  };
  const submitForm = form.handleSubmit(draft =>
    supplement &&
    selectChangesLoggedAmounts(getState(), supplement.id, draft.content)
      ? setDraftAwaitingReason(draft)
      : saveDraft(draft),
  );

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={supplement ? 'Edit supplement' : 'New supplement'}
        />
      }
      footer={
        <EditorFooter
          checks={checks}
          isSaving={status !== 'editing'}
          onSave={submitForm}
        />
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
      <LifeStageCautions
        cautions={checks.cautions}
        lifeStage={checks.lifeStage}
      />
      <ProductFields control={control} savedValues={savedValues} />
      <NutrientsSection control={control} />
      <LimitWarningBanner warnings={checks.warnings} />
      <OtherIngredientsSection control={control} />
      <ScheduleEditor control={control} isNewSupplement={!supplement} />
      <PreferencesSection control={control} />
      {supplement && (
        <DeleteSupplementButton
          supplement={supplement}
          onDeleted={() => setStatus('finished')}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={formState.isDirty && status === 'editing'}
      />
      {draftAwaitingReason && (
        <CorrectionSheet
          onAnswer={answer => saveDraft(draftAwaitingReason, answer)}
          onClose={() => setDraftAwaitingReason(null)}
        />
      )}
    </ScrollScreen>
  );
}

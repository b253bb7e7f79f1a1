import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createNutrientRowSchema,
  createNutrientValues,
  toNutrientValues,
  type NutrientValues,
} from '../../forms/nutrientForm';
import { useLocale } from '../../hooks/app/useLocale';
import type { NutrientAmount } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';
import { NutrientFields } from '../Label/NutrientFields';
import { NutrientSearchList } from '../Label/NutrientSearchList';
import { TitledSheet } from '../Sheet/TitledSheet';

interface NutrientSheetProps {
  title: string;
  /** The line as it was read. */
  lineText?: string;
  initialRow?: NutrientAmount;
  /** Applies without `initialRow`. Without either, the sheet starts with the nutrient list. */
  initialNutrientId?: string | null;
  /** The nutrients that cannot be chosen, because the label has them. */
  excludedIds: readonly string[];
  onSubmit: (row: NutrientAmount) => void;
  /** For an existing row, whose nutrient is fixed. */
  onRemove?: () => void;
  onClose: () => void;
}

function NutrientForm({
  initialValues,
  onSubmit,
}: {
  initialValues: NutrientValues;
  onSubmit: (row: NutrientAmount) => void;
}): ReactElement {
  const locale = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ row: createNutrientRowSchema(locale) })),
    defaultValues: { row: initialValues },
  });
  const { field, formState } = useController({ control, name: 'row' });
  return (
    <>
      <NutrientFields
        values={field.value}
        errors={formState.errors.row}
        autoFocus={initialValues.amount === ''}
        onChange={field.onChange}
      />
      <Button label="Done" onPress={handleSubmit(({ row }) => onSubmit(row))} />
    </>
  );
}

/** Enters or corrects one label row. It closes itself after `onSubmit` and `onRemove`. */
export function NutrientSheet({
  title,
  lineText,
  initialRow,
  initialNutrientId = null,
  excludedIds,
  onSubmit,
  onRemove,
  onClose,
}: NutrientSheetProps): ReactElement {
  const locale = useLocale();
  const [nutrientId, setNutrientId] = useState(
    initialRow?.nutrientId ?? initialNutrientId,
  );
  const submitRow = (row: NutrientAmount): void => {
    onSubmit(row);
    onClose();
  };
  const removeRow = (): void => {
    onRemove?.();
    onClose();
  };
  return (
    <TitledSheet
      title={title}
      isFullHeight={nutrientId === null}
      onClose={onClose}
    >
      {lineText ? <Caption>It was read as “{lineText}”.</Caption> : null}
      {nutrientId === null ? (
        <NutrientSearchList
          excludedIds={excludedIds.filter(id => id !== initialRow?.nutrientId)}
          getRowProps={id => ({ onPress: () => setNutrientId(id) })}
        />
      ) : (
        <>
          <NutrientForm
            initialValues={
              initialRow?.nutrientId === nutrientId
                ? toNutrientValues(initialRow, locale)
                : createNutrientValues(nutrientId)
            }
            onSubmit={submitRow}
          />
          {onRemove ? (
            <Button
              variant="dangerText"
              label="Leave out"
              onPress={removeRow}
            />
          ) : (
            <Button
              variant="text"
              label="Another nutrient"
              onPress={() => setNutrientId(null)}
            />
          )}
        </>
      )}
    </TitledSheet>
  );
}

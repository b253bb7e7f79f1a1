import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { createResolver } from '../../forms/formResolver';
import {
  changeNutrient,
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

interface NutrientFormProps {
  initialValues: NutrientValues;
  onSubmit: (row: NutrientAmount) => void;
  /** Receives the current values. Absent when the nutrient is fixed. */
  onChangeNutrient?: (values: NutrientValues) => void;
}

function NutrientForm({
  initialValues,
  onSubmit,
  onChangeNutrient,
}: NutrientFormProps): ReactElement {
  const locale = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(
      z.object({ row: createNutrientRowSchema(locale) }),
    ),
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
      {onChangeNutrient && (
        <Button
          variant="text"
          label="Another nutrient"
          onPress={() => onChangeNutrient(field.value)}
        />
      )}
    </>
  );
}

/** Enters or corrects one label row. It closes itself after `onSubmit` and `onRemove`. */
export function NutrientSheet({
  title,
  lineText,
  initialRow,
  initialNutrientId,
  excludedIds,
  onSubmit,
  onRemove,
  onClose,
}: NutrientSheetProps): ReactElement {
  const locale = useLocale();
  const [values, setValues] = useState(() => {
    if (initialRow) {
      return toNutrientValues(initialRow, locale);
    }
    return initialNutrientId ? createNutrientValues(initialNutrientId) : null;
  });
  const [isChoosing, setIsChoosing] = useState(values === null);

  const showList = (currentValues: NutrientValues): void => {
    setValues(currentValues);
    setIsChoosing(true);
  };
  const chooseNutrient = (id: string): void => {
    setValues(values ? changeNutrient(values, id) : createNutrientValues(id));
    setIsChoosing(false);
  };
  const submitRow = (row: NutrientAmount): void => {
    onSubmit(row);
    onClose();
  };
  const removeRow = (): void => {
    onRemove?.();
    onClose();
  };
  return (
    <TitledSheet title={title} isFullHeight={isChoosing} onClose={onClose}>
      {lineText ? <Caption>It was read as “{lineText}”.</Caption> : null}
      {values && !isChoosing ? (
        <NutrientForm
          initialValues={values}
          onSubmit={submitRow}
          onChangeNutrient={onRemove ? undefined : showList}
        />
      ) : (
        <NutrientSearchList
          excludedIds={excludedIds.filter(id => id !== initialRow?.nutrientId)}
          getRowProps={id => ({ onPress: () => chooseNutrient(id) })}
        />
      )}
      {onRemove && (
        <Button variant="dangerText" label="Leave out" onPress={removeRow} />
      )}
    </TitledSheet>
  );
}

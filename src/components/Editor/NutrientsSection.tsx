import { memo, useState, type ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { createNutrientValues } from '../../forms/nutrientForm';
import { useDeferredRows } from '../../hooks/appearance/useDeferredRows';
import { LinkButton } from '../Controls/LinkButton';
import { Caption } from '../Display/AppText';
import { Card, CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { NutrientFields } from '../Label/NutrientFields';
import { NutrientPicker } from '../Label/NutrientPicker';

/** The rows that are in view together with the section's header. */
const VISIBLE_ROW_COUNT = 3;

interface ControlledNutrientFieldsProps {
  control: EditorControl;
  index: number;
  autoFocus: boolean;
  onRemove: (index: number) => void;
}

/** Subscribes to its own values only, so typing re-renders no other row. */
const ControlledNutrientFields = memo(function ControlledNutrientFields({
  control,
  index,
  autoFocus,
  onRemove,
}: ControlledNutrientFieldsProps): ReactElement {
  const { field, formState } = useController({
    control,
    name: `content.nutrients.${index}`,
  });
  return (
    <NutrientFields
      values={field.value}
      errors={formState.errors.content?.nutrients?.[index]}
      autoFocus={autoFocus}
      onChange={field.onChange}
      onRemove={() => onRemove(index)}
    />
  );
});

export const NutrientsSection = memo(function NutrientsSection({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'content.nutrients',
  });
  const renderedFields = useDeferredRows(fields, VISIBLE_ROW_COUNT);
  const [isPicking, setIsPicking] = useState(false);
  const [firstAddedId, setFirstAddedId] = useState<string>();
  const addNutrients = (nutrientIds: string[]): void => {
    setIsPicking(false);
    setFirstAddedId(nutrientIds[0]);
    append(nutrientIds.map(createNutrientValues));
  };
  return (
    <Section
      title="In each serving"
      action={{ label: 'Add nutrient', onPress: () => setIsPicking(true) }}
    >
      {fields.length === 0 ? (
        <Card>
          <Caption>
            Add the vitamins and minerals on the label, so that they count
            toward your totals and limits.
          </Caption>
        </Card>
      ) : (
        <CardList>
          {renderedFields.map(({ id, nutrientId }, index) => (
            <ControlledNutrientFields
              key={id}
              control={control}
              index={index}
              autoFocus={nutrientId === firstAddedId}
              onRemove={remove}
            />
          ))}
          {renderedFields.length > VISIBLE_ROW_COUNT && (
            <LinkButton
              label="Add another nutrient"
              onPress={() => setIsPicking(true)}
            />
          )}
        </CardList>
      )}
      {isPicking && (
        <NutrientPicker
          excludedIds={fields.map(({ nutrientId }) => nutrientId)}
          onClose={addNutrients}
        />
      )}
    </Section>
  );
});

import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { createNutrientValues } from '../../forms/editorValues';
import { LinkButton } from '../Controls/LinkButton';
import { Caption } from '../Display/AppText';
import { Card, CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { NutrientFields } from './NutrientFields';
import { NutrientPicker } from './NutrientPicker';

/** The rows that are in view together with the section's header. */
const VISIBLE_ROW_COUNT = 3;

export const NutrientsSection = memo(function NutrientsSection({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'content.nutrients',
  });
  const [isPicking, setIsPicking] = useState(false);
  // The remaining rows of a long label start out of view, so they follow the first frame.
  const rowLimit = useDeferredValue(Infinity, VISIBLE_ROW_COUNT);
  const addNutrient = (nutrientId: string): void => {
    setIsPicking(false);
    append(createNutrientValues(nutrientId));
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
          {fields.slice(0, rowLimit).map(({ id, nutrientId }, index) => (
            <NutrientFields
              key={id}
              control={control}
              index={index}
              nutrientId={nutrientId}
              onRemove={remove}
            />
          ))}
          {fields.length > VISIBLE_ROW_COUNT && (
            <LinkButton
              label="Add another nutrient"
              onPress={() => setIsPicking(true)}
            />
          )}
        </CardList>
      )}
      {isPicking && (
        <NutrientPicker
          usedIds={fields.map(({ nutrientId }) => nutrientId)}
          onSelect={addNutrient}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
});

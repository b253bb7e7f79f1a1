import { memo, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { EditorControl } from '../../forms/editorForm';
import { useDeferredRows } from '../../hooks/appearance/useDeferredRows';
import { Caption } from '../Display/AppText';
import { Card, CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { ControlledTextField } from '../Form/ControlledTextField';
import { RemoveButton } from '../Label/RemoveButton';
import { Column, Row } from '../Layout/Flex';

/** A longer prefilled name, such as a pasted blend, gets several lines. */
const MAX_SINGLE_LINE_LENGTH = 36;
/** The rows that are in view together with the section's header. */
const VISIBLE_ROW_COUNT = 2;
const PLACEHOLDERS = { name: 'Name', amount: 'Amount', unit: 'Unit' };

export const OtherIngredientsSection = memo(function OtherIngredientsSection({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'content.otherIngredients',
  });
  const renderedFields = useDeferredRows(fields, VISIBLE_ROW_COUNT);
  const addAction = {
    label: 'Add ingredient',
    onPress: () => append({ name: '', amount: '', unit: 'mg' }),
  };
  const renderField = (
    index: number,
    key: keyof typeof PLACEHOLDERS,
  ): ReactElement => (
    <Column fills={key !== 'name'}>
      <ControlledTextField
        control={control}
        name={`content.otherIngredients.${index}.${key}`}
        label={`Ingredient ${index + 1} ${key}`}
        isLabelHidden
        multiline={(fields[index]?.[key].length ?? 0) > MAX_SINGLE_LINE_LENGTH}
        placeholder={PLACEHOLDERS[key]}
        inputMode={key === 'amount' ? 'decimal' : 'text'}
        autoCapitalize={key === 'name' ? 'sentences' : 'none'}
      />
    </Column>
  );
  return (
    <Section title="Other ingredients" action={addAction}>
      {fields.length === 0 ? (
        <Card>
          <Caption>
            Herbs, blends and probiotics. They appear in your report, but aren’t
            added up.
          </Caption>
        </Card>
      ) : (
        <CardList>
          {renderedFields.map(({ id }, index) => (
            <Row key={id} gap="xs" align="flex-start" style={styles.row}>
              <Column fills gap="xs">
                {renderField(index, 'name')}
                <Row gap="xs" align="flex-start">
                  {renderField(index, 'amount')}
                  {renderField(index, 'unit')}
                </Row>
              </Column>
              <RemoveButton
                subject={`ingredient ${index + 1}`}
                onPress={() => remove(index)}
              />
            </Row>
          ))}
        </CardList>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.card },
});

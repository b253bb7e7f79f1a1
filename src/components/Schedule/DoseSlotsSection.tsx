import type { ReactElement } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { parseTypedNumber } from '../../domain/common/typedNumber';
import { getNutrient } from '../../domain/nutrients/nutrients';
import type { EditorControl } from '../../forms/editorForm';
import { createDoseSlotValues } from '../../forms/scheduleValues';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { formatUnits } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { LinkButton } from '../Controls/LinkButton';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';
import { TimeField } from '../Form/TimeField';
import { Column } from '../Layout/Flex';

const SLOTS_NAME = 'content.schedule.doseSlots';

function DoseSlotFields({
  control,
  index,
}: {
  control: EditorControl;
  index: number;
}): ReactElement {
  const locale = useLocale();
  const name = `${SLOTS_NAME}.${index}` as const;
  const { field: withFoodField } = useController({
    control,
    name: `${name}.withFood`,
  });
  const unitLabel = useWatch({ control, name: 'content.servingUnitLabel' });
  const [servingText, unitsText] = useWatch({
    control,
    name: ['content.servingSize', `${name}.units`],
  });
  const serving = parseTypedNumber(servingText, locale.decimalSeparator);
  const servingHint =
    serving.kind === 'number' && unitsText !== servingText
      ? `A serving is ${formatUnits(serving.value, unitLabel, locale)}`
      : undefined;
  const isFatSoluble = useWatch({
    control,
    name: 'content.nutrients',
    compute: rows =>
      rows.some(({ nutrientId }) => getNutrient(nutrientId).fatSoluble),
  });
  return (
    <Column style={styles.fields}>
      <FieldRow>
        <TimeField
          control={control}
          name={`${name}.time`}
          dependentName={SLOTS_NAME}
        />
        <StepperField
          control={control}
          name={`${name}.units`}
          label={formatUnitFieldLabel(unitLabel)}
          hint={servingHint}
        />
      </FieldRow>
      <ToggleRow
        title="With food"
        subtitle={
          isFatSoluble ? 'This absorbs better with some fat' : undefined
        }
        isOn={withFoodField.value}
        onChange={withFoodField.onChange}
      />
    </Column>
  );
}

export function DoseSlotsSection({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: SLOTS_NAME,
  });
  const slots = useWatch({ control, name: SLOTS_NAME });
  const addSlot = (): void =>
    append(createDoseSlotValues(slots.at(-1)?.units ?? '1', slots));
  return (
    <Section title="Doses" action={{ label: 'Add a time', onPress: addSlot }}>
      {fields.map(({ id }, index) => (
        <CardList key={id}>
          <DoseSlotFields control={control} index={index} />
          {fields.length > 1 && (
            <LinkButton
              label="Remove this time"
              accessibilityLabel={`Remove this time, dose ${index + 1}`}
              color="danger"
              onPress={() => remove(index)}
            />
          )}
        </CardList>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACING.card },
});

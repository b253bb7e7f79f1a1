import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { parseTypedNumber } from '../../domain/common/typedNumber';
import { getNutrient } from '../../domain/nutrients/nutrients';
import type { EditorControl } from '../../forms/editorForm';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { formatUnits } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { LinkButton } from '../Controls/LinkButton';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';
import { TimeField } from '../Form/TimeField';
import { Column } from '../Layout/Flex';

export const SLOTS_NAME = 'content.schedule.doseSlots';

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
  const { field: isDefaultDoseField } = useController({
    control,
    name: `${name}.isDefaultDose`,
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
          unitLabel={unitLabel}
          hint={servingHint}
          onChangeText={() => isDefaultDoseField.onChange(false)}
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

interface DoseSlotCardProps {
  control: EditorControl;
  index: number;
  /** Absent for the only slot. */
  onRemove?: (index: number) => void;
}

export function DoseSlotCard({
  control,
  index,
  onRemove,
}: DoseSlotCardProps): ReactElement {
  return (
    <CardList>
      <DoseSlotFields control={control} index={index} />
      {onRemove && (
        <LinkButton
          label="Remove this time"
          accessibilityLabel={`Remove this time, dose ${index + 1}`}
          color="danger"
          onPress={() => onRemove(index)}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACING.card },
});

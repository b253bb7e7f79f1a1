import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { parseTypedNumber } from '../../domain/common/typedNumber';
import { getNutrient } from '../../domain/nutrients/nutrients';
import type { EditorControl } from '../../forms/editorForm';
import type { PhaseName } from '../../forms/phaseValues';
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

interface DoseSlotFieldsProps {
  control: EditorControl;
  phaseName: PhaseName;
  index: number;
}

function DoseSlotFields({
  control,
  phaseName,
  index,
}: DoseSlotFieldsProps): ReactElement {
  const locale = useLocale();
  const name = `${phaseName}.doseSlots.${index}` as const;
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
          dependentName={`${phaseName}.doseSlots`}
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

interface DoseSlotCardProps extends DoseSlotFieldsProps {
  /** Absent for the only slot. */
  onRemove?: (index: number) => void;
}

export function DoseSlotCard({
  control,
  phaseName,
  index,
  onRemove,
}: DoseSlotCardProps): ReactElement {
  return (
    <CardList>
      <DoseSlotFields control={control} phaseName={phaseName} index={index} />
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

import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/dimensions';
import type { EditorControl } from '../../forms/editorForm';
import type { PhaseName } from '../../forms/phaseValues';
import { listWeekdays } from '../../helpers/date.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { PressableArea } from '../Controls/PressableArea';
import { Field } from '../Form/Field';
import { Row } from '../Layout/Flex';
import { DayCircle } from './DayCircle';

export function WeekdaysField({
  control,
  phaseName,
}: {
  control: EditorControl;
  phaseName: PhaseName;
}): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({
    control,
    name: `${phaseName}.weekdays`,
  });
  const toggleWeekday = (weekday: number): void =>
    field.onChange(xor(field.value, [weekday]).sort());
  return (
    <Field label="On these days" error={fieldState.error?.message}>
      <Row wraps gap="none" style={styles.row}>
        {listWeekdays(locale).map(({ weekday, name }) => (
          <PressableArea
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.touchTarget}
          >
            <DayCircle
              label={name.slice(0, 2)}
              isOn={field.value.includes(weekday)}
            />
          </PressableArea>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets then fit a window of 360 points.
  row: { marginHorizontal: -SPACING.xs },
  touchTarget: {
    width: '14.28%',
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
  },
});

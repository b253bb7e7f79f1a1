import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { EditorControl } from '../../forms/editorForm';
import { listWeekdays } from '../../helpers/date.helper';
import { useLocale } from '../../hooks/useLocale';
import { Chip } from '../Chip';
import { Field } from '../Form/Field';
import { Row } from '../Layout/Flex';

export function WeekdaysField({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({
    control,
    name: 'content.schedule.weekdays',
  });
  const toggleWeekday = (weekday: number): void =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(value => value !== weekday)
        : [...field.value, weekday].sort(),
    );
  return (
    <Field label="On these days" error={fieldState.error?.message}>
      <Row wraps gap="xs" style={styles.row}>
        {listWeekdays(locale).map(({ weekday, name }) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
});

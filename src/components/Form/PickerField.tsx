import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { PressableArea } from '../Controls/PressableArea';
import { AppText, Caption } from '../Display/AppText';
import { Icon, type IconName } from '../Display/Icon';
import { SpacedRow } from '../Layout/Flex';
import { Field } from './Field';
import { FieldBox } from './FieldBox';
import type { TextFieldProps } from './TextField';

export interface PickerFieldProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'hint' | 'error' | 'isInvalid' | 'suffix'
> {
  icon?: IconName;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  /** A control of its own, at the end of the field. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = error !== undefined,
  icon,
  text,
  placeholder = 'Choose',
  suffix,
  trailing,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <FieldBox isInvalid={isInvalid}>
        <PressableArea
          aria-label={`${label}, ${text ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={20} />}
          <SpacedRow fills>
            <AppText color={text === null ? 'textSecondary' : 'text'}>
              {text ?? placeholder}
            </AppText>
            {suffix !== undefined && <Caption>{suffix}</Caption>}
          </SpacedRow>
          {!icon && !trailing && (
            <Icon name="chevron-down" color="textSecondary" size={18} />
          )}
        </PressableArea>
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});

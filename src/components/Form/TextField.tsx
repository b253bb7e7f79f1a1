import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getMaxFontScale, TEXT_VARIANTS } from '../../constants/typography';
import { createStylesHook, useTheme } from '../../hooks/appearance/useTheme';
import { Caption } from '../Display/AppText';
import { Field } from './Field';
import { FieldBox } from './FieldBox';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  /** A unit after the value. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = error !== undefined,
  suffix,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.textSecondary}
          // Android would paint this opaque behind the text; its theme sets the color.
          selectionColor={Platform.select({ ios: colors.brand })}
          keyboardAppearance={colorScheme}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Caption style={styles.suffix}>{suffix}</Caption>
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: SPACING.card },
}));

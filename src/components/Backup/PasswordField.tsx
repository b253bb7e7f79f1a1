import { useState, type ReactElement } from 'react';
import { IconButton } from '../Controls/IconButton';
import { TextField, type TextFieldProps } from '../Form/TextField';

export function PasswordField({
  label,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} text, ${label}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

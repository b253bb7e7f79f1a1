import type { ReactElement } from 'react';
import { THEME_COLORS } from '../../src/constants/colors';
import { RADII, SPACING } from '../../src/constants/dimensions';
import { TEXT_VARIANTS } from '../../src/constants/typography';
import type { DateTimeInputProps } from '../../src/types/services.type';

/** Limits the year to four digits. */
const MAX_DATE = '9999-12-31';

export function BrowserDateTimeInput({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate = MAX_DATE,
  colorScheme,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = THEME_COLORS[colorScheme];
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        padding: SPACING.md,
        border: `1px solid ${colors.brand}`,
        borderRadius: RADII.field,
        background: colors.background,
        color: colors.text,
        fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily,
        fontSize: TEXT_VARIANTS.heading.fontSize,
      }}
    />
  );
}

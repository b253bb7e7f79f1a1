import { z } from 'zod';
import {
  MAX_LABEL_TEXT_LENGTH,
  parseLabelText,
} from '../domain/label/labelParser';
import { formatNumber } from '../helpers/number.helper';
import type { ParsedLabel } from '../types/label.type';
import type { LocaleSettings } from '../types/services.type';
import { hasLabelContent } from './labelCoverage';

export function createLabelTextSchema(
  locale: LocaleSettings,
): z.ZodType<{ label: ParsedLabel }, { label: string }> {
  const maxLength = formatNumber(String(MAX_LABEL_TEXT_LENGTH), locale);
  return z.object({
    label: z
      .string()
      .regex(/\S/, { abort: true, error: 'Paste the label’s text first.' })
      .max(MAX_LABEL_TEXT_LENGTH, {
        abort: true,
        error: `This is longer than ${maxLength} characters. Copy only the Supplement Facts panel.`,
      })
      .transform(text => parseLabelText(text))
      .refine(
        hasLabelContent,
        'No amounts could be read. Each ingredient needs its amount beside it, like “Zinc 15 mg”.',
      ),
  });
}

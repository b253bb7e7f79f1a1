import { z } from 'zod';
import type { ServingBasisAnswer } from '../types/label.type';
import type { LocaleSettings } from '../types/services.type';
import {
  SERVING_UNIT_LABELS,
  type ServingUnitLabel,
} from '../types/supplement.type';
import { createAmountSchema } from './numberFields';

interface ServingValues {
  servingSize: string;
  servingUnitLabel: ServingUnitLabel | null;
}

export function createServingSchema(
  locale: LocaleSettings,
): z.ZodType<ServingBasisAnswer, ServingValues> {
  const unit = z.enum(SERVING_UNIT_LABELS, 'Choose what it is counted in.');
  return z
    .object({
      servingSize: createAmountSchema(locale),
      servingUnitLabel: unit.nullable().pipe(unit),
    })
    .transform(serving => ({ kind: 'servingBasis', ...serving }));
}

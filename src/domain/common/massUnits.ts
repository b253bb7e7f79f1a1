import type { MassUnit } from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import { multiplyByRatio } from './decimal';

const MICROGRAMS_PER_UNIT: Record<MassUnit, Decimal> = {
  g: '1000000',
  mg: '1000',
  mcg: '1',
};

export function convertMass(
  amount: Decimal,
  fromUnit: MassUnit,
  toUnit: MassUnit,
): Decimal {
  return multiplyByRatio(
    amount,
    MICROGRAMS_PER_UNIT[fromUnit],
    MICROGRAMS_PER_UNIT[toUnit],
  );
}

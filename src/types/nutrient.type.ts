export type MassUnit = 'g' | 'mg' | 'mcg';

export interface Nutrient {
  id: string;
  name: string;
  /** `other` holds substances that are summed but have no reference values. */
  category: 'vitamin' | 'mineral' | 'other';
  /** The unit of its totals and reference values. */
  unit: MassUnit;
  /** The amount in `unit` of 1 IU. For vitamin E, that of the natural form. */
  iuFactor: number | null;
  fatSoluble: boolean;
  /** Other names by which people search for it. */
  aliases: string[];
}

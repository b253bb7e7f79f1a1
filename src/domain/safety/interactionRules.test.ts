import { z } from 'zod';
import { decimalSchema } from '../../types/primitive.type';
import { CATALOG_ITEMS } from '../catalog/catalog';
import { isNutrientId, NUTRIENTS } from '../nutrients/nutrients';
import { GAP_RULES, INTERACTION_RULES } from './interactionRules';

describe('interactionRules.json', () => {
  it('has at least 15 rules', () => {
    expect(INTERACTION_RULES.length).toBeGreaterThanOrEqual(15);
  });

  it('gives every rule its fields, a text and a source', () => {
    const ruleSchema = z.strictObject({
      id: z.string().min(1),
      kind: z.enum(['separate', 'withFood', 'together']),
      aNutrientOrItemId: z.string(),
      aMinAmount: decimalSchema.nullable(),
      bNutrientOrItemId: z.string().nullable(),
      minGapHours: z.number().positive().nullable(),
      title: z.string().min(1),
      text: z.string().endsWith('.'),
      source: z.string().min(1),
    });

    expect(
      z.array(ruleSchema).safeParse(INTERACTION_RULES).error,
    ).toBeUndefined();
  });

  it('has a unique id per rule', () => {
    expect(new Set(INTERACTION_RULES.map(({ id }) => id)).size).toBe(
      INTERACTION_RULES.length,
    );
  });

  it('refers only to known nutrients and catalog items', () => {
    const knownIds = [...NUTRIENTS, ...CATALOG_ITEMS].map(({ id }) => id);

    const subjectIds = INTERACTION_RULES.flatMap(rule => [
      rule.aNutrientOrItemId,
      rule.bNutrientOrItemId,
    ]);

    expect(
      subjectIds.filter(id => id !== null && !knownIds.includes(id)),
    ).toEqual([]);
  });

  it('sets a minimum amount only for a nutrient', () => {
    expect(
      INTERACTION_RULES.filter(
        rule =>
          rule.aMinAmount !== null && !isNutrientId(rule.aNutrientOrItemId),
      ),
    ).toEqual([]);
  });

  it('has a food rule for every fat-soluble nutrient', () => {
    const subjectIds = INTERACTION_RULES.filter(
      ({ kind }) => kind === 'withFood',
    ).map(rule => rule.aNutrientOrItemId);

    expect(
      NUTRIENTS.filter(
        ({ id, fatSoluble }) => fatSoluble && !subjectIds.includes(id),
      ),
    ).toEqual([]);
  });

  it('raises conflicts only for pairs with a sourced gap, calcium and iron first', () => {
    expect(GAP_RULES.map(({ id, minGapHours }) => [id, minGapHours])).toEqual([
      ['calcium-iron', 2],
      ['iron-zinc', 2],
      ['calcium-zinc', 2],
      ['fluoride-calcium', 2],
    ]);
  });
});

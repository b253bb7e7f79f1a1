import { z } from 'zod';
import substanceTable from '../../../data/substances.json';
import { decimalSchema } from '../../../types/primitive.type';
import { isNutrientId, NUTRIENTS } from '../../nutrients/nutrients';
import { GAP_RULES, INTERACTION_RULES } from './timingRules';

describe('interactionRules.json', () => {
  it('has at least 15 rules', () => {
    expect(INTERACTION_RULES.length).toBeGreaterThanOrEqual(15);
  });

  it('gives every rule its fields, a text and a source', () => {
    const ruleSchema = z.strictObject({
      id: z.string().min(1),
      kind: z.enum(['separate', 'withFood', 'together']),
      substanceId: z.string(),
      minAmount: decimalSchema.nullable(),
      otherSubstanceId: z.string().nullable(),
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

  it('refers only to known substances', () => {
    const knownIds = substanceTable.substances.map(({ id }) => id);

    const subjectIds = INTERACTION_RULES.flatMap(rule => [
      rule.substanceId,
      rule.otherSubstanceId,
    ]);

    expect(
      subjectIds.filter(id => id !== null && !knownIds.includes(id)),
    ).toEqual([]);
  });

  it('sets a minimum amount only for a nutrient', () => {
    expect(
      INTERACTION_RULES.filter(
        rule => rule.minAmount !== null && !isNutrientId(rule.substanceId),
      ),
    ).toEqual([]);
  });

  it('has a food rule for every fat-soluble nutrient', () => {
    const subjectIds = INTERACTION_RULES.filter(
      ({ kind }) => kind === 'withFood',
    ).map(rule => rule.substanceId);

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

import { getFixtureItem } from '../dev/scenarios/fixtureItems';
import { listDoses } from '../src/domain/doses/doses';
import { acknowledgeFinding } from '../src/domain/safety/findings/acknowledgments';
import { previewFindings } from '../src/domain/safety/findings/findingChanges';
import { buildPlan } from '../src/domain/safety/plan/plan';
import {
  buildTimingPlan,
  type TimingPlan,
} from '../src/domain/safety/timing/timingPlanner';
import type { SafetyFinding } from '../src/types/finding.type';
import type { Medicine } from '../src/types/medicine.type';
import type { Profile } from '../src/types/profile.type';
import type { Supplement } from '../src/types/supplement.type';
import {
  buildNutrientAmount,
  buildSupplement,
  DEFAULT_DATE,
  type SupplementOptions,
  type SupplementWithStock,
} from './builders/supplementBuilders';
import {
  buildProfile,
  type UserDataOptions,
} from './builders/userDataBuilders';

export function buildMedicine(name: string, times: string[] = []): Medicine {
  return { id: name, name, alias: null, times };
}

/** The catalog item's name and label, one serving a day. It has no `catalogId`. */
export function buildCatalogSupplement(
  catalogId: string,
  options: SupplementOptions = {},
): SupplementWithStock {
  const { name, servingSize, nutrients, otherIngredients } =
    getFixtureItem(catalogId);
  return buildSupplement({
    name,
    servingSize,
    doseUnits: servingSize,
    nutrients,
    otherIngredients,
    ...options,
  });
}

/** A product whose ingredients have no amounts. */
export function buildBlend(
  name: string,
  ingredientNames: string[],
  options: SupplementOptions = {},
): SupplementWithStock {
  const otherIngredients = ingredientNames.map(ingredientName => ({
    name: ingredientName,
    amount: null,
    unit: '',
  }));
  return buildSupplement({ name, otherIngredients, ...options });
}

/** Every Monday unless `options` has another schedule. */
export function buildWeeklyVitaminD(
  iuAmount = '50000',
  options: SupplementOptions = {},
): SupplementWithStock {
  return buildSupplement({
    name: 'Weekly D',
    nutrients: [buildNutrientAmount('vitamin-d', iuAmount, 'IU')],
    schedule: { type: 'weekdays', weekdays: [1] },
    ...options,
  });
}

export function listTestFindings(
  supplements: Supplement[],
  profile: Partial<Profile> = {},
  today = DEFAULT_DATE,
): SafetyFinding[] {
  return previewFindings(
    buildPlan(supplements, today),
    buildProfile(profile),
    {},
  );
}

export function buildTestTimingPlan(
  supplements: Supplement[],
  {
    profile = {},
    doseLogs = [],
    currentTime = '00:00',
  }: UserDataOptions & { currentTime?: string } = {},
): TimingPlan {
  const plan = buildPlan(supplements, DEFAULT_DATE);
  return buildTimingPlan({
    plan,
    findings: previewFindings(plan, buildProfile(profile), {}),
    todayDoses: listDoses(supplements, DEFAULT_DATE, doseLogs),
    currentTime,
  });
}

/** `profile` after every finding of `supplements` is marked as advised. */
export function acknowledgeAll(
  supplements: Supplement[],
  profile: Partial<Profile> = {},
): Partial<Profile> {
  const acknowledgments = listTestFindings(supplements, profile).flatMap(
    finding => acknowledgeFinding([], finding, 'clinician', DEFAULT_DATE),
  );
  return { ...profile, acknowledgments };
}

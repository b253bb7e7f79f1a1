import type { FindingGroups } from '../domain/safety/findings/findingQueries';
import type { NoteReason } from '../types/finding.type';
import type {
  InteractionCondition,
  InteractionEffect,
  SourceReference,
} from '../types/medicine.type';
import type { NutrientLimit } from '../types/nutrient.type';

/** A sentence without its period. `{substance}` and `{medicine}` stand for the two names. */
export const EFFECT_TEMPLATES: Record<InteractionEffect, string> = {
  bleeding: '{substance} may make bleeding more likely with {medicine}',
  bloodSugar: '{substance} may move blood sugar up or down with {medicine}',
  contraception:
    '{substance} may weaken the hormonal birth control used with {medicine}',
  drowsiness: '{substance} may add to the drowsiness from {medicine}',
  heart: '{substance} can harm the heart together with {medicine}',
  highCalcium: '{substance} may raise blood calcium too far with {medicine}',
  highPotassium:
    '{substance} may raise blood potassium too far with {medicine}',
  kidneyStones:
    '{substance} may make kidney stones more likely with {medicine}',
  liver: '{substance} may strain the liver together with {medicine}',
  lowBloodPressure:
    '{substance} may lower blood pressure further with {medicine}',
  lowBloodSugar: '{substance} may lower blood sugar too far with {medicine}',
  lowPotassium: '{substance} may lower blood potassium too far with {medicine}',
  lowThyroid: '{substance} may slow the thyroid too much with {medicine}',
  medicineAbsorption: '{substance} can lower how much {medicine} you absorb',
  medicineStrengthened: '{substance} may make {medicine} act more strongly',
  medicineWeakened: '{substance} may make {medicine} work less well',
  mineralBalance:
    '{substance} may upset blood minerals together with {medicine}',
  muscleDamage:
    '{substance} may make muscle damage more likely with {medicine}',
  nutrientAbsorption: '{medicine} can lower how much {substance} you absorb',
  nutrientLowered: '{medicine} may lower your body’s {substance}',
  nutrientRaised: '{medicine} can make {substance} build up in your body',
  serotonin: '{substance} may push serotonin dangerously high with {medicine}',
  sideEffects: '{substance} may worsen the side effects of {medicine}',
  unspecified: '{substance} may interact with {medicine}',
};

export const CONDITION_TEXTS: Partial<Record<InteractionCondition, string>> = {
  antacid: 'The source is about antacids.',
  caseReport: 'This rests on single cases.',
  dialysis: 'This concerns people on dialysis.',
  highDose: 'This concerns large amounts.',
  longTerm: 'This concerns long-term use.',
  niacinTherapy:
    'This was seen with niacin treatment and a mix of antioxidants.',
  theoretical: 'This is a theory, and hasn’t been shown in people.',
};

/** Ends the summary of a note, so that it does not read as a warning. */
export const NOTE_SUFFIXES: Record<NoteReason, string> = {
  belowMinimum: ', in large amounts',
  conditionUnknown: ', in special cases',
  gapKept: '',
  medicineLowersNutrient: '',
  notHighDose: ', in large amounts',
  otherForm: ', in some forms',
  smallAmount: ', but this amount is small',
  weakEvidence: ', but the evidence is weak',
};

export const SOURCE_NAMES: Record<SourceReference['sourceId'], string> = {
  eu: 'EU Regulation 2022/860, as reported',
  label: 'US drug label',
  medicineNet: 'MedicineNet',
  msk: 'Memorial Sloan Kettering Cancer Center',
  nccih: 'NIH National Center for Complementary and Integrative Health',
  ods: 'NIH Office of Dietary Supplements',
  orlistatLeaflet: 'Orlistat patient leaflet, as reported',
  usPharmacist: 'US Pharmacist, 2008',
};

export const LIMIT_SOURCES: Record<NutrientLimit['authority'], string> = {
  US: 'NIH Office of Dietary Supplements; US National Academies',
  EFSA: 'European Food Safety Authority',
};

export const FINDING_GROUP_TITLES: Record<keyof FindingGroups, string> = {
  askSoon: 'Ask a pharmacist soon',
  review: 'To review',
  note: 'Good to know',
  reviewed: 'Reviewed',
};

import { getAgeInMonths } from '../domain/common/localDate';
import { getAgeBand } from '../domain/nutrients/referenceValues';
import type { LocalDate } from '../types/primitive.type';
import type { ReferenceGroup, LifeStage, Sex } from '../types/profile.type';
import { formatCount } from './text.helper';

export const SEX_NAMES: Record<Sex, string> = {
  female: 'Female',
  male: 'Male',
};

export const LIFE_STAGE_NAMES: Record<LifeStage, string> = {
  none: 'Not pregnant or breastfeeding',
  pregnant: 'Pregnant',
  lactating: 'Breastfeeding',
};

function toYears(monthCount: number): number {
  return Math.floor(monthCount / 12);
}

/** "34 years", or "7 months" below one year. */
export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const monthCount = getAgeInMonths(birthDate, today);
  return monthCount < 12
    ? formatCount(monthCount, 'month')
    : formatCount(toYears(monthCount), 'year');
}

/** "31–50", "over 70", "7–11 months". */
export function formatAgeBand(birthDate: LocalDate, today: LocalDate): string {
  const { ageMinMonths, ageMaxMonths } = getAgeBand(birthDate, today);
  if (ageMaxMonths === null) {
    return `over ${toYears(ageMinMonths) - 1}`;
  }
  return ageMaxMonths < 12
    ? `${ageMinMonths}–${ageMaxMonths} months`
    : `${toYears(ageMinMonths)}–${toYears(ageMaxMonths)}`;
}

/** The group whose reference values apply: "Female, 31–50", "Pregnant, 19–30". */
export function formatReferenceGroup(
  { birthDate, sex, lifeStage }: ReferenceGroup,
  today: LocalDate,
): string {
  const groupName =
    sex === 'male' || lifeStage === 'none'
      ? SEX_NAMES[sex]
      : LIFE_STAGE_NAMES[lifeStage];
  return `${groupName}, ${formatAgeBand(birthDate, today)}`;
}

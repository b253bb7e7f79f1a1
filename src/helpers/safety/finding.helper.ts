import { uniq } from 'es-toolkit/array';
import { LIMIT_SOURCES } from '../../constants/interactionText';
import { splitWords } from '../../domain/common/searchWords';
import { getSubstanceName } from '../../domain/safety/substances/substances';
import type { Acknowledgment } from '../../types/acknowledgment.type';
import type {
  FindingText,
  LabFinding,
  LifeStageFinding,
  MissingLimitFinding,
  SafetyFinding,
  TimingFinding,
} from '../../types/finding.type';
import type { LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import { formatDate } from '../date.helper';
import { formatNameInSentence } from '../nutrient.helper';
import {
  capitalizeText,
  formatList,
  joinDetails,
  shortenName,
} from '../text.helper';
import { describeExcessFinding } from './excess.helper';
import { describeMedicineFinding } from './interaction.helper';
import {
  formatDistance,
  formatMinutes,
  formatProductNames,
  formatSource,
} from './medicine.helper';

/** Leaves the life stage in view in a title of two lines. */
const MAX_TITLE_NAME_LENGTH = 40;

export const LIFE_STAGE_PHRASES = {
  pregnant: 'in pregnancy',
  lactating: 'while breastfeeding',
};

function describeLifeStageFinding({
  portions,
  lifeStage,
  cautions,
}: LifeStageFinding): FindingText {
  const details = cautions.map(({ text }) => text);
  const [firstText = ''] = details;
  return {
    title: `${shortenName(formatProductNames(portions), MAX_TITLE_NAME_LENGTH)} ${LIFE_STAGE_PHRASES[lifeStage]}`,
    summary:
      details.length === 1
        ? firstText
        : `There are cautions about ${formatList(uniq(cautions.map(({ substanceId }) => getSubstanceName(substanceId))))}`,
    details,
    sources: uniq(cautions.map(({ source }) => source)),
  };
}

function describeMissingLimitFinding({
  nutrients,
}: MissingLimitFinding): FindingText {
  const names = formatList(nutrients.map(formatNameInSentence));
  return {
    title: 'No limit is set for your group',
    summary: `Other adults have one for ${names}`,
    details: [
      `Other adults have a limit for ${names}. For your age or life stage too little is known to set one, so a clinician is the one to say what amount is right.`,
    ],
    sources: [LIMIT_SOURCES.US],
  };
}

function describeTimingFinding(
  { rules, distanceMinutes }: TimingFinding,
  locale: LocaleSettings,
): FindingText {
  const [{ substanceId, otherSubstanceId, minGapHours }] = rules;
  const summary = `${formatDistance(distanceMinutes, locale)}; sources say ${formatMinutes(minGapHours * 60, locale)}`;
  return {
    title: `${capitalizeText(getSubstanceName(substanceId))} is close to ${getSubstanceName(otherSubstanceId)}`,
    summary,
    details: [...rules.map(({ text }) => text), `${summary}.`],
    sources: uniq(rules.flatMap(({ source }) => source.split('; '))),
  };
}

function describeLabFinding({ effect }: LabFinding): FindingText {
  return {
    title: `${capitalizeText(getSubstanceName(effect.substanceId))} and lab tests`,
    summary: `Can distort ${effect.tests}`,
    details: [
      effect.text,
      'It helps whoever orders a test to know that you take it.',
    ],
    sources: [formatSource(effect)],
  };
}

export function describeFinding(
  finding: SafetyFinding,
  today: LocalDate,
  locale: LocaleSettings,
): FindingText {
  switch (finding.kind) {
    case 'excess':
      return describeExcessFinding(finding, today, locale);
    case 'medicine':
      return describeMedicineFinding(finding, locale);
    case 'lifeStage':
      return describeLifeStageFinding(finding);
    case 'missingLimit':
      return describeMissingLimitFinding(finding);
    case 'timing':
      return describeTimingFinding(finding, locale);
    case 'lab':
      return describeLabFinding(finding);
  }
}

/** "In Calm Mood Blend". Null when `title` already names every product. */
export function describeUnnamedProducts(
  { portions }: SafetyFinding,
  title: string,
): string | null {
  const titleText = splitWords(title).join(' ');
  const areAllNamed = portions.every(({ supplement }) =>
    titleText.includes(
      splitWords(supplement.name).join(' ') || supplement.name,
    ),
  );
  return areAllNamed ? null : `In ${formatProductNames(portions)}`;
}

/** "Clinician advised · Jan 8 to Mar 5", "Times kept · since Jan 8". */
export function describeAcknowledgment(
  { reason, excess, startDate, endDate }: Acknowledgment,
  today?: LocalDate,
): string {
  const reasonText = {
    clinician: excess ? 'Clinician advised' : 'Clinician knows',
    aware: 'Marked as known',
    keepTimes: 'Times kept',
  }[reason];
  const dateTexts = uniq([startDate, endDate ?? startDate]).map(date =>
    formatDate(date, 'short', today),
  );
  return joinDetails([
    reasonText,
    (endDate === null ? 'since ' : '') + dateTexts.join(' to '),
  ]);
}

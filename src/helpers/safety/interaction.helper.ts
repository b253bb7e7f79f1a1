import { compact, groupBy, partition, uniq, uniqBy } from 'es-toolkit/array';
import {
  CONDITION_TEXTS,
  EFFECT_TEMPLATES,
  NOTE_SUFFIXES,
} from '../../constants/interactionText';
import { isTimingInteraction } from '../../domain/safety/medicines/interactions';
import { findSourcedGapHours } from '../../domain/safety/medicines/medicineGaps';
import { getSubstanceName } from '../../domain/safety/substances/substances';
import type {
  FindingText,
  MedicineFinding,
  RatedInteraction,
} from '../../types/finding.type';
import type { Medicine } from '../../types/medicine.type';
import type { LocaleSettings } from '../../types/services.type';
import { formatAmount } from '../number.helper';
import { capitalizeText, formatList } from '../text.helper';
import {
  formatDistance,
  formatMinutes,
  formatProductNames,
  formatSource,
} from './medicine.helper';

/** Interactions that read the same apart from their substance. */
type InteractionGroup = [RatedInteraction, ...RatedInteraction[]];

function formatSubstanceNames(
  interactions: readonly RatedInteraction[],
): string {
  return formatList(
    uniq(interactions.map(({ substanceId }) => getSubstanceName(substanceId))),
  );
}

function fillTemplate(
  template: string,
  interactions: readonly RatedInteraction[],
  medicine: Medicine,
): string {
  return capitalizeText(
    template
      .replace('{substance}', formatSubstanceNames(interactions))
      .replace('{medicine}', medicine.name),
  );
}

function listQualifiers(
  interaction: RatedInteraction,
  locale: LocaleSettings,
): string[] {
  const {
    conditions = [],
    formId,
    minAmount,
    minAmountUnit = '',
    note,
    noteReason,
  } = interaction;
  return compact([
    ...conditions.map(condition => CONDITION_TEXTS[condition]),
    formId &&
      !conditions.includes('antacid') &&
      `The source is about ${getSubstanceName(formId)}.`,
    minAmount &&
      `This concerns ${formatAmount(minAmount, minAmountUnit, locale)} or more a day.`,
    note,
    noteReason === 'smallAmount' && 'The amount in this product is small.',
  ]);
}

/** One paragraph per effect, which names every substance that has it. */
function listParagraphs(
  interactions: readonly RatedInteraction[],
  medicine: Medicine,
  locale: LocaleSettings,
): string[] {
  const groups = groupBy(interactions, interaction =>
    [interaction.effect, ...listQualifiers(interaction, locale)].join(),
  );
  return Object.values(groups).map(group => {
    const [first] = group as InteractionGroup;
    const sentence = fillTemplate(
      EFFECT_TEMPLATES[first.effect],
      group,
      medicine,
    );
    return [`${sentence}.`, ...listQualifiers(first, locale)].join(' ');
  });
}

function getSourcedGap({ interactions }: MedicineFinding): {
  hoursBefore: number | null;
  hoursAfter: number | null;
} {
  const applicableRows = interactions.filter(
    ({ noteReason }) => noteReason === null || noteReason === 'gapKept',
  );
  return {
    hoursBefore: findSourcedGapHours(applicableRows, 'hoursBefore'),
    hoursAfter: findSourcedGapHours(applicableRows, 'hoursAfter'),
  };
}

/** "The published gap puts ciprofloxacin at least 2 hours before or 6 hours after this supplement." */
export function describeGap(
  finding: MedicineFinding,
  locale: LocaleSettings,
): string {
  const { hoursBefore, hoursAfter } = getSourcedGap(finding);
  if (hoursBefore === hoursAfter) {
    return hoursBefore === null
      ? 'The source keeps the two apart, but gives no number of hours.'
      : `The published gap is at least ${formatMinutes(hoursBefore * 60, locale)}, in either order.`;
  }
  const orders = compact([
    hoursBefore && `${formatMinutes(hoursBefore * 60, locale)} before`,
    hoursAfter && `${formatMinutes(hoursAfter * 60, locale)} after`,
  ]);
  return `The published gap puts ${finding.medicine.name} at least ${orders.join(' or ')} this supplement.`;
}

function listGapTexts(
  finding: MedicineFinding,
  locale: LocaleSettings,
): string[] {
  const { conflictOffsetMinutes: offset } = finding;
  return compact([
    describeGap(finding, locale),
    offset !== null &&
      `Yours are planned ${formatDistance(offset, locale).toLowerCase()}.`,
  ]);
}

function summarizeTiming(
  finding: MedicineFinding,
  locale: LocaleSettings,
): string | null {
  const { conflictOffsetMinutes: offset, interactions } = finding;
  if (interactions[0].noteReason === 'gapKept') {
    return 'Your times already keep them apart';
  }
  if (offset === null || !isTimingInteraction(interactions[0])) {
    return null;
  }
  const { hoursBefore, hoursAfter } = getSourcedGap(finding);
  const gapHours = offset >= 0 ? hoursBefore : hoursAfter;
  const distance = formatDistance(offset, locale);
  return gapHours === null
    ? `${distance}, which may be too close`
    : `${distance}; sources say ${formatMinutes(gapHours * 60, locale)}`;
}

/** True when `row` is about one chemical form, and another of `rows` states the same effect for any form. */
function isFormSpecificDuplicate(
  row: RatedInteraction,
  rows: readonly RatedInteraction[],
): boolean {
  return (
    row.formId !== undefined &&
    rows.some(
      ({ effect, formId }) => effect === row.effect && formId === undefined,
    )
  );
}

export function describeMedicineFinding(
  finding: MedicineFinding,
  locale: LocaleSettings,
): FindingText {
  const { medicine, interactions, gap, level, portions } = finding;
  const [mainRows, otherRows] = partition(
    interactions,
    row => row.level === level,
  );
  const { effect, noteReason } = interactions[0];
  const hasOneSubstance =
    uniqBy(mainRows, ({ substanceId }) => substanceId).length === 1;
  const subject = hasOneSubstance
    ? capitalizeText(formatSubstanceNames(mainRows))
    : formatProductNames(portions);
  const summaryTemplate = hasOneSubstance
    ? EFFECT_TEMPLATES[effect].replace(/^\{substance\} /, '')
    : EFFECT_TEMPLATES[effect];
  const effectSummary = fillTemplate(
    summaryTemplate,
    mainRows.filter(
      row => row.effect === effect && row.noteReason === noteReason,
    ),
    medicine,
  );
  const [detailRows, repeatedRows] = partition(
    mainRows,
    row => !isFormSpecificDuplicate(row, mainRows),
  );
  const gapTexts = gap ? listGapTexts(finding, locale) : [];
  const isGapMain = mainRows.some(isTimingInteraction);
  return {
    title: `${subject} and ${medicine.name}`,
    summary:
      summarizeTiming(finding, locale) ??
      effectSummary + (noteReason ? NOTE_SUFFIXES[noteReason] : ''),
    details: [
      ...listParagraphs(detailRows, medicine, locale),
      ...(isGapMain ? gapTexts : []),
    ],
    sideNotes: [
      ...listParagraphs([...repeatedRows, ...otherRows], medicine, locale),
      ...(isGapMain ? [] : gapTexts),
    ],
    sources: uniq(interactions.map(formatSource)),
  };
}

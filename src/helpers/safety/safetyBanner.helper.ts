import { compact, uniq, uniqBy } from 'es-toolkit/array';
import { isOverLimitToday } from '../../domain/safety/findings/findingQueries';
import type { SafetyFinding } from '../../types/finding.type';
import type { LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import { formatExcessNames } from '../limit.helper';
import { capitalizeText, formatCount } from '../text.helper';
import { describeFinding, LIFE_STAGE_PHRASES } from './finding.helper';
import { formatProductNames } from './medicine.helper';

const MAX_NAMED_HEADLINE_COUNT = 2;

/** Findings that one line can name together. */
interface Headline {
  title: string;
  findings: SafetyFinding[];
}

function listHeadlines(
  findings: readonly SafetyFinding[],
  today: LocalDate,
  locale: LocaleSettings,
): Headline[] {
  const excessFindings = findings.filter(isOverLimitToday);
  const excesses = uniqBy(
    excessFindings.map(({ excess }) => excess),
    ({ nutrient }) => nutrient.id,
  );
  const lifeStageFindings = findings.filter(({ kind }) => kind === 'lifeStage');

  const createHeadline = (finding: SafetyFinding): Headline => {
    const { title } = describeFinding(finding, today, locale);
    if (finding.kind === 'lifeStage') {
      const names = formatProductNames(
        lifeStageFindings.flatMap(({ portions }) => portions),
      );
      return {
        title: `${names} ${LIFE_STAGE_PHRASES[finding.lifeStage]}`,
        findings: lifeStageFindings,
      };
    }
    if (isOverLimitToday(finding)) {
      const jointTitle = `${capitalizeText(formatExcessNames(excesses))} are over their limits`;
      return {
        title: excesses.length > 1 ? jointTitle : title,
        findings: excessFindings,
      };
    }
    return { title, findings: [finding] };
  };
  return uniqBy(
    [...excessFindings, ...findings].map(createHeadline),
    headline => headline.findings,
  );
}

/**
 * The banner for `openFindings`, which are in order of urgency. Its title names
 * every nutrient that is over today, and its message the most urgent of the rest.
 */
export function describeOpenFindings(
  openFindings: readonly SafetyFinding[],
  today: LocalDate,
  locale: LocaleSettings,
): { title: string; message: string } | null {
  const [first, ...others] = listHeadlines(openFindings, today, locale);
  if (!first) {
    return null;
  }
  const { title, findings } = first;
  const namedTitles = others
    .filter(headline =>
      headline.findings.some(
        ({ kind, level }) => level === 'askSoon' || kind === 'lifeStage',
      ),
    )
    .map(headline => headline.title)
    .slice(0, MAX_NAMED_HEADLINE_COUNT);
  const unnamedCount = others.length - namedTitles.length;
  const sentences = compact([
    namedTitles.length > 0 && `Also: ${uniq(namedTitles).join('; ')}`,
    unnamedCount > 0 &&
      `And ${formatCount(unnamedCount, 'more thing')} to review`,
  ]);
  if (sentences.length > 0) {
    return { title, message: sentences.join('. ') };
  }
  const [onlyFinding] = findings.length === 1 ? findings : [];
  return {
    title,
    message: onlyFinding
      ? describeFinding(onlyFinding, today, locale).summary
      : `${findings.length} things to review`,
  };
}

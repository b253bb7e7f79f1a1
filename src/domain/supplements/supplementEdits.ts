import isDeepEqual from 'fast-deep-equal';
import type { AdherenceIndex } from '../../types/history.type';
import type {
  ClockReading,
  LocalDate,
  LocalDateTime,
} from '../../types/primitive.type';
import type {
  NutrientAmount,
  RevisionContent,
  Supplement,
  SupplementDraft,
  SupplementRevision,
  SupplementStatus,
} from '../../types/supplement.type';
import { hasTakenDoses } from '../adherence/adherenceIndex';
import { toDayNumber } from '../common/localDate';
import { listDueSlots } from '../schedule/dueDays';
import { addRevision, getLatestRevision, getRevisionOnDate } from './revisions';

interface RevisionOptions {
  /** Today, or the day after the supplement's last log if that is later. */
  effectiveFrom: LocalDate;
  /** The previous label amounts were a mistake, so earlier revisions change too. */
  isCorrection: boolean;
}

type Details = Pick<
  Supplement,
  'catalogId' | 'name' | 'notes' | 'tint' | 'remindersOn'
>;

function getDetails({
  catalogId,
  name,
  notes,
  tint,
  remindersOn,
}: SupplementDraft): Details {
  return { catalogId, name, notes, tint, remindersOn };
}

/** The first revision is effective from today, or from an earlier start date. */
export function createSupplement(
  id: string,
  draft: SupplementDraft,
  { now, timestamp }: ClockReading,
): Supplement {
  const startDate = draft.content.schedule?.startDate ?? now.date;
  const effectiveFrom = startDate < now.date ? startDate : now.date;
  return {
    id,
    ...getDetails(draft),
    revisions: [{ effectiveFrom, status: 'active', ...draft.content }],
    activations: [now],
    archivedAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/**
 * True for an active supplement that was added today and never taken. It has no
 * past to protect, so an edit or a deletion also withdraws an earlier start date.
 */
export function isProvisional(
  supplement: Supplement,
  index: AdherenceIndex,
  today: LocalDate,
): boolean {
  return (
    supplement.activations[0]?.date === today &&
    supplement.revisions.length === 1 &&
    getLatestRevision(supplement).status === 'active' &&
    !hasTakenDoses(supplement, index)
  );
}

/** Makes a provisional supplement begin `today`, so that it leaves no missed days. */
export function removeEarlierDays(
  supplement: Supplement,
  today: LocalDate,
): Supplement {
  return {
    ...supplement,
    revisions: [{ ...getLatestRevision(supplement), effectiveFrom: today }],
  };
}

/** An absent, undefined or zero `betaCarotenePercent` all describe the same label. */
function normalizeNutrients({ nutrients }: RevisionContent): NutrientAmount[] {
  return nutrients.map(row => ({
    ...row,
    betaCarotenePercent: row.betaCarotenePercent ?? '0',
  }));
}

function isSameRevision(
  left: SupplementRevision,
  right: SupplementRevision,
): boolean {
  return isDeepEqual(
    { ...left, nutrients: normalizeNutrients(left) },
    { ...right, nutrients: normalizeNutrients(right) },
  );
}

/** Serving sizes are comparable only in the same unit. */
export function hasSameLabelAmounts(
  left: RevisionContent,
  right: RevisionContent,
): boolean {
  return (
    isDeepEqual(normalizeNutrients(left), normalizeNutrients(right)) &&
    isDeepEqual(left.otherIngredients, right.otherIngredients) &&
    (left.servingSize === right.servingSize ||
      left.servingUnitLabel !== right.servingUnitLabel)
  );
}

function correctLabelAmounts(
  supplement: Supplement,
  content: RevisionContent,
): SupplementRevision[] {
  const mistakenRevision = getLatestRevision(supplement);
  return supplement.revisions.map(revision => {
    if (!hasSameLabelAmounts(revision, mistakenRevision)) {
      return revision;
    }
    const isSameUnit = revision.servingUnitLabel === content.servingUnitLabel;
    return {
      ...revision,
      nutrients: content.nutrients,
      otherIngredients: content.otherIngredients,
      servingSize: isSameUnit ? content.servingSize : revision.servingSize,
    };
  });
}

/** Records `now` when the change makes a supplement due today that was not. */
function recordActivation(
  before: Supplement,
  after: Supplement,
  now: LocalDateTime,
): Supplement {
  const isDueToday = (supplement: Supplement): boolean =>
    listDueSlots(supplement, toDayNumber(now.date)).length > 0;
  return isDueToday(after) && !isDueToday(before)
    ? { ...after, activations: [...after.activations, now] }
    : after;
}

/** Adds a revision only when the label or the schedule changed. */
export function editSupplement(
  supplement: Supplement,
  draft: SupplementDraft,
  {
    effectiveFrom,
    isCorrection,
    now,
    timestamp,
  }: RevisionOptions & ClockReading,
): Supplement {
  const edited = {
    ...supplement,
    ...getDetails(draft),
    revisions: isCorrection
      ? correctLabelAmounts(supplement, draft.content)
      : supplement.revisions,
    updatedAt: timestamp,
  };
  const latestRevision = getLatestRevision(edited);
  const revision = { ...latestRevision, ...draft.content };
  return isSameRevision(revision, latestRevision)
    ? edited
    : recordActivation(
        supplement,
        addRevision(edited, { ...revision, effectiveFrom }),
        now,
      );
}

/** Takes effect today. An edit that is waiting for tomorrow is kept, with the new status. */
export function changeSupplementStatus(
  supplement: Supplement,
  status: SupplementStatus,
  { now, timestamp }: ClockReading,
): Supplement {
  const todayRevision = {
    ...getRevisionOnDate(supplement, now.date),
    effectiveFrom: now.date,
  };
  const laterRevisions = supplement.revisions.filter(
    ({ effectiveFrom }) => effectiveFrom > now.date,
  );
  const changed = [todayRevision, ...laterRevisions]
    .map(revision => ({ ...revision, status }))
    .reduce(addRevision, supplement);
  return {
    ...recordActivation(supplement, changed, now),
    archivedAt: status === 'deleted' ? timestamp : null,
    updatedAt: timestamp,
  };
}

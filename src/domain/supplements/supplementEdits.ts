import { compact } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import type { ClockReading } from '../../types/primitive.type';
import type {
  RevisionContent,
  Supplement,
  SupplementDetails,
  SupplementDraft,
} from '../../types/supplement.type';
import { addDays, getEarlierDate } from '../common/localDate';
import { correctLabel, hasSameLabelAmounts } from './labelCorrections';
import {
  getTruncatedRange,
  getWithdrawnRange,
  listAddedRanges,
} from './pastDateChanges';
import {
  addRevision,
  findScheduledRevision,
  getLatestRevision,
} from './revisions';

export function getDetails({
  catalogId,
  name,
  brand,
  barcode,
  notes,
  tint,
  remindersOn,
}: SupplementDetails): SupplementDetails {
  return { catalogId, name, brand, barcode, notes, tint, remindersOn };
}

/** The first revision is effective from today, or from an earlier start date. */
export function createSupplement(
  id: string,
  draft: SupplementDraft,
  { now, timestamp }: ClockReading,
): Supplement {
  const startDate = draft.content.schedule?.startDate ?? now.date;
  return {
    id,
    ...getDetails(draft),
    revisions: [
      {
        effectiveFrom: getEarlierDate(startDate, now.date),
        effectiveUntil: null,
        createdAt: timestamp,
        ...draft.content,
      },
    ],
    pauses: [],
    optionalSlots: [],
    addedOn: now.date,
    archivedAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Adds a revision for each run of past dates that `content` adds, or that its later start removes. */
function revisePastDates(
  supplement: Supplement,
  content: RevisionContent,
  reading: ClockReading,
): Supplement {
  const today = reading.now.date;
  const { schedule } = content;
  if (!schedule) {
    return supplement;
  }
  const ranges = compact([
    getWithdrawnRange(supplement, schedule, today),
    ...listAddedRanges(supplement, schedule, today),
  ]);
  return ranges.reduce((revised, { startDate, endDate }) => {
    // A range continues the date after it backward, with that date's label and slots.
    const nextDate = addDays(endDate, 1);
    const nextRevision =
      nextDate < today
        ? findScheduledRevision(supplement, nextDate)
        : undefined;
    return addRevision(
      revised,
      {
        ...(nextRevision ?? content),
        schedule: {
          ...(nextRevision?.schedule ?? schedule),
          startDate: schedule.startDate,
        },
        effectiveFrom: startDate,
        effectiveUntil: endDate,
      },
      reading,
    );
  }, supplement);
}

function hasSameContent(
  left: RevisionContent,
  right: RevisionContent,
): boolean {
  return (
    hasSameLabelAmounts(left, right) &&
    left.form === right.form &&
    left.servingUnitLabel === right.servingUnitLabel &&
    isDeepEqual(left.schedule, right.schedule)
  );
}

/** Applies `content` from today, and to the past dates that its start or end adds or removes. */
function reviseContent(
  supplement: Supplement,
  content: RevisionContent,
  reading: ClockReading,
): Supplement {
  if (hasSameContent(getLatestRevision(supplement), content)) {
    return supplement;
  }
  const today = reading.now.date;
  const truncatedRange =
    content.schedule && getTruncatedRange(supplement, content.schedule, today);
  return addRevision(
    revisePastDates(supplement, content, reading),
    { ...content, effectiveFrom: truncatedRange?.startDate ?? today },
    reading,
  );
}

/** `isCorrection` means that the previous label was a mistake, so logged doses change too. */
export function editSupplement(
  supplement: Supplement,
  draft: SupplementDraft,
  { isCorrection, ...reading }: ClockReading & { isCorrection: boolean },
): Supplement {
  const corrected = isCorrection
    ? correctLabel(supplement, draft.content)
    : supplement;
  return {
    ...reviseContent(corrected, draft.content, reading),
    ...getDetails(draft),
    updatedAt: reading.timestamp,
  };
}

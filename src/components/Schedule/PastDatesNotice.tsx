import type { ReactElement } from 'react';
import {
  getTruncatedRange,
  getWithdrawnRange,
  listAddedRanges,
} from '../../domain/supplements/pastDateChanges';
import { formatShortRange } from '../../helpers/date.helper';
import { formatList } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { Banner } from '../Feedback/Banner';

interface PastDatesNoticeProps extends Pick<Schedule, 'startDate' | 'endDate'> {
  /** Undefined for a new supplement. */
  supplement: Supplement | undefined;
}

/** Says which past days the entered start and end would change. */
export function PastDatesNotice({
  supplement,
  ...dates
}: PastDatesNoticeProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const addedText = formatList(
    listAddedRanges(supplement, dates, today).map(range =>
      formatShortRange(range, today),
    ),
  );
  const removedRanges = supplement
    ? [
        getWithdrawnRange(supplement, dates, today),
        getTruncatedRange(supplement, dates, today),
      ]
    : [];
  const sentences = [
    addedText &&
      `This adds ${addedText} to History. Those doses count as missed until you fill them in.`,
    ...removedRanges.map(
      range =>
        range &&
        `Nothing will be due ${range.startDate === range.endDate ? 'on' : 'from'} ${formatShortRange(range, today)}. Doses you logged stay.`,
    ),
  ].filter(Boolean);
  return sentences.length > 0 ? (
    <Banner tone="info" icon="history" message={sentences.join(' ')} />
  ) : null;
}

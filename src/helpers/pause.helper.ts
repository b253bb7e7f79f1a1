import { addDays } from '../domain/common/localDate';
import { hasEnded } from '../domain/schedule/dueDays';
import { getResumeDate, listUpcomingPauses } from '../domain/schedule/pauses';
import type { LocalDate } from '../types/primitive.type';
import type { Supplement } from '../types/supplement.type';
import { formatDate, formatDateInSentence } from './date.helper';

/** "They resume by themselves on February 20." A null `resumeDate` means a pause without an end. */
export function describeResumption(
  supplementCount: number,
  resumeDate: LocalDate | null,
  today: LocalDate,
): string {
  if (resumeDate === null) {
    return 'Nothing is due and your streak is safe until you resume.';
  }
  const subject =
    supplementCount === 1
      ? 'It resumes by itself'
      : 'They resume by themselves';
  return resumeDate === addDays(today, 1)
    ? `${subject} tomorrow.`
    : `${subject} on ${formatDate(resumeDate, 'long', today)}.`;
}

/** "Paused", "Resumes Feb 20", "Pauses Feb 6", or null without a current or upcoming pause. */
export function describePauseStatus(
  supplement: Supplement,
  today: LocalDate,
): string | null {
  if (hasEnded(supplement, today)) {
    return null;
  }
  const resumeDate = getResumeDate(supplement, today);
  if (resumeDate === today) {
    const [nextPause] = listUpcomingPauses(supplement, today);
    return nextPause
      ? `Pauses ${formatDateInSentence(nextPause.startDate, today)}`
      : null;
  }
  return resumeDate === null || hasEnded(supplement, resumeDate)
    ? 'Paused'
    : `Resumes ${formatDateInSentence(resumeDate, today)}`;
}

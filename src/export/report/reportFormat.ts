import { formatNumber } from '../../helpers/number.helper';
import type { Completion } from '../../types/adherence.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Profile } from '../../types/profile.type';
import type { LocaleSettings } from '../../types/services.type';

/** What every section of the report needs in order to word its figures. */
export interface ReportFormat {
  profile: Profile;
  today: LocalDate;
  locale: LocaleSettings;
}

/** "1,180 of 1,200". */
export function formatCompletionCounts(
  { takenCount, dueCount }: Completion,
  { locale }: ReportFormat,
): string {
  return [takenCount, dueCount]
    .map(count => formatNumber(String(count), locale))
    .join(' of ');
}

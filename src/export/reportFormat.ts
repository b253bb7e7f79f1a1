import type { LocalDate } from '../types/primitive.type';
import type { Profile } from '../types/profile.type';
import type { LocaleSettings } from '../types/services.type';

/** What every section of the report needs in order to word its figures. */
export interface ReportFormat {
  profile: Profile;
  today: LocalDate;
  locale: LocaleSettings;
}

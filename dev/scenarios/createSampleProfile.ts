import { addDays } from '../../src/domain/common/localDate';
import { createId } from '../../src/helpers/id.helper';
import type { LocalDate } from '../../src/types/primitive.type';
import type { Profile } from '../../src/types/profile.type';

const AGE_IN_DAYS = Math.round(30.5 * 365.25);

/** Female and 30 years old on `today`. */
export function createSampleProfile(today: LocalDate): Profile {
  return {
    id: createId(),
    birthDate: addDays(today, -AGE_IN_DAYS),
    sex: 'female',
    lifeStage: 'none',
    theme: 'system',
    disclaimerAcceptedAt: Date.parse(today),
    remindersOn: true,
    followUpMinutes: null,
    lowStockAlertsOn: true,
    namesInNotificationsOn: false,
    acceptedTotals: {},
    lastBackupDate: null,
  };
}

import { pick } from 'es-toolkit/object';
import { addDays } from '../../src/domain/common/localDate';
import { createId } from '../../src/helpers/id.helper';
import { EMPTY_STATE } from '../../src/storage/emptyState';
import { BACKUP_SLICE_NAMES } from '../../src/storage/rowDescriptors';
import type { LocalDate } from '../../src/types/primitive.type';
import {
  INITIAL_SAFETY_FIELDS,
  type Profile,
} from '../../src/types/profile.type';
import type { UserData } from '../../src/types/userData.type';

const AGE_IN_DAYS = Math.round(30.5 * 365.25);
const BACKUP_AGE_IN_DAYS = 80;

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
    ...INITIAL_SAFETY_FIELDS,
    lastBackupDate: addDays(today, -BACKUP_AGE_IN_DAYS),
    backupNoticeDismissedOn: null,
    visitQuestions: '',
  };
}

export function createEmptyUserData(today: LocalDate): UserData {
  return {
    ...pick(EMPTY_STATE, BACKUP_SLICE_NAMES),
    profile: createSampleProfile(today),
  };
}

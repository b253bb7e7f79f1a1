import { DAILY_SEQUENCES } from './dailyStates';
import { LABEL_SEQUENCES } from './labelStates';
import { PLANNING_SEQUENCES } from './planningStates';
import { SAFETY_SEQUENCES } from './safetyStates';
import { SETTINGS_SEQUENCES } from './settingsStates';
import { START_SEQUENCES } from './startStates';
import { SUPPLEMENT_SEQUENCES } from './supplementStates';

/** Every screen and state, for the screenshots and the accessibility scan. */
export const ALL_SEQUENCES = Object.entries({
  ...START_SEQUENCES,
  ...DAILY_SEQUENCES,
  ...PLANNING_SEQUENCES,
  ...SUPPLEMENT_SEQUENCES,
  ...SAFETY_SEQUENCES,
  ...LABEL_SEQUENCES,
  ...SETTINGS_SEQUENCES,
});

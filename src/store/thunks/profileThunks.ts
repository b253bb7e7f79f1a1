import { applyDemographics } from '../../domain/nutrients/lifeStages';
import { createId } from '../../helpers/id.helper';
import {
  INITIAL_SAFETY_FIELDS,
  type Demographics,
} from '../../types/profile.type';
import type { AppThunk } from '../rootReducer';
import { requireProfile } from '../selectors/baseSelectors';
import { profileChanged, profileCreated } from '../slices/profileSlice';

export const createProfile =
  (demographics: Demographics): AppThunk<void> =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      profileCreated({
        id: createId(),
        ...INITIAL_SAFETY_FIELDS,
        ...demographics,
        theme: 'system',
        disclaimerAcceptedAt: clock.getTimestamp(),
        remindersOn: true,
        followUpMinutes: null,
        lowStockAlertsOn: true,
        namesInNotificationsOn: false,
        lastBackupDate: null,
        backupNoticeDismissedOn: null,
        visitQuestions: '',
      }),
    );
  };

export const updateDemographics =
  (demographics: Demographics): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(
      profileChanged(
        applyDemographics(requireProfile(getState()), demographics),
      ),
    );
  };

import { createId } from '../../helpers/id.helper';
import type { Decimal } from '../../types/primitive.type';
import type { Demographics } from '../../types/profile.type';
import type { AppThunk } from '../rootReducer';
import { requireProfile } from '../selectors/baseSelectors';
import { profileChanged, profileCreated } from '../slices/profileSlice';

export const createProfile =
  (demographics: Demographics): AppThunk<void> =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      profileCreated({
        id: createId(),
        ...demographics,
        theme: 'system',
        disclaimerAcceptedAt: clock.getTimestamp(),
        remindersOn: true,
        followUpMinutes: null,
        lowStockAlertsOn: true,
        namesInNotificationsOn: false,
        acceptedTotals: {},
        lastBackupDate: null,
      }),
    );
  };

/** A change clears the accepted totals, because the advice was for another situation. */
export const updateDemographics =
  ({ birthDate, sex, lifeStage }: Demographics): AppThunk<void> =>
  (dispatch, getState) => {
    const profile = requireProfile(getState());
    if (
      birthDate !== profile.birthDate ||
      sex !== profile.sex ||
      lifeStage !== profile.lifeStage
    ) {
      dispatch(
        profileChanged({ birthDate, sex, lifeStage, acceptedTotals: {} }),
      );
    }
  };

/** Records the total that a clinician advised. Null withdraws it. */
export const setAcceptedTotal =
  (nutrientId: string, total: Decimal | null): AppThunk<void> =>
  (dispatch, getState) => {
    const { [nutrientId]: previousTotal, ...otherTotals } =
      requireProfile(getState()).acceptedTotals;
    const acceptedTotals =
      total === null ? otherTotals : { ...otherTotals, [nutrientId]: total };
    dispatch(profileChanged({ acceptedTotals }));
  };

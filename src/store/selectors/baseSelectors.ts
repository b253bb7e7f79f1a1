import { createSelectorCreator, weakMapMemoize } from '@reduxjs/toolkit';
import { isClockBehind } from '../../domain/schedule/clockCorrection';
import { isOngoing } from '../../domain/schedule/dueDays';
import { sortByName } from '../../helpers/supplement.helper';
import type { LocalDate, LocalDateTime } from '../../types/primitive.type';
import type { Gtin } from '../../types/product.type';
import type { Profile } from '../../types/profile.type';
import type { Stock } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import type { RootState } from '../rootReducer';

/** Results keyed by a date would otherwise stay for as long as the process runs. */
const MAX_CACHED_RESULT_COUNT = 256;

export const createAppSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: { maxSize: MAX_CACHED_RESULT_COUNT },
}).withTypes<RootState>();

/** For the part of a selector's result that can outlive the whole. */
export function memoizeByIdentity<Arguments extends unknown[], Result>(
  computeResult: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  return weakMapMemoize(computeResult, { maxSize: MAX_CACHED_RESULT_COUNT });
}

export const selectNow = (state: RootState): LocalDateTime => state.clock;

export const selectToday = (state: RootState): LocalDate => state.clock.date;

export const selectProfile = (state: RootState): Profile | null =>
  state.profile;

export const selectIsDataReady = (state: RootState): boolean =>
  state.session.dataStatus === 'ready';

export const selectIsUnlocked = (state: RootState): boolean =>
  state.purchase.lifetimeUnlocked;

export const selectSupplement = (
  state: RootState,
  supplementId: string,
): Supplement | undefined => state.supplements[supplementId];

export const selectStock = (
  state: RootState,
  supplementId: string,
): Stock | undefined => state.stocks[supplementId];

/** Includes deleted supplements, whose past still counts. */
export const selectAllSupplements = createAppSelector(
  [state => state.supplements],
  supplements => Object.values(supplements),
);

/** `selectAllSupplements` in alphabetical order. */
export const selectSupplementsByName = createAppSelector(
  [selectAllSupplements],
  supplements => sortByName(supplements),
);

/** The supplements that are not deleted. */
export const selectListedSupplements = createAppSelector(
  [selectAllSupplements],
  supplements => supplements.filter(({ archivedAt }) => archivedAt === null),
);

/** Those with a dose to come: not ended, deleted or paused without an end date. */
export const selectActiveSupplements = createAppSelector(
  [selectAllSupplements, selectToday],
  (supplements, today) =>
    supplements.filter(supplement => isOngoing(supplement, today)),
);

export const selectIsClockBehind = (state: RootState): boolean =>
  isClockBehind(state.clock.date, state.lastChange);

/** For thunks, which are only dispatched for a supplement that exists. */
export function requireSupplement(
  state: RootState,
  supplementId: string,
): Supplement {
  const supplement = selectSupplement(state, supplementId);
  if (!supplement) {
    throw new Error(`Unknown supplementId "${supplementId}"`);
  }
  return supplement;
}

/** The undeleted supplement with the earliest of `barcodes` that any has. */
export function selectSupplementByBarcode(
  state: RootState,
  barcodes: readonly Gtin[],
): Supplement | undefined {
  const supplements = selectListedSupplements(state);
  return barcodes.flatMap(barcode =>
    supplements.filter(supplement => supplement.barcode === barcode),
  )[0];
}

/** For thunks that are only dispatched after onboarding. */
export function requireProfile({ profile }: RootState): Profile {
  if (!profile) {
    throw new Error('state.profile is null: onboarding is incomplete');
  }
  return profile;
}

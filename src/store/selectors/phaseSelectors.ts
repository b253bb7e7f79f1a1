import type { RootState } from '../rootReducer';

export type AppPhase =
  'loading' | 'recovery' | 'locked' | 'onboarding' | 'permissionStep' | 'main';

/** Decides which routes exist. */
export function selectAppPhase({
  session,
  purchase,
  profile,
}: RootState): AppPhase {
  if (session.dataStatus !== 'ready') {
    return session.dataStatus === 'loading' ? 'loading' : 'recovery';
  }
  if (!purchase.lifetimeUnlocked) {
    return 'locked';
  }
  if (!profile) {
    return 'onboarding';
  }
  return session.isPermissionStepPending ? 'permissionStep' : 'main';
}

import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { pauseSupplements, undoPause } from '../../store/thunks/pauseThunks';
import type { OpenDateRange } from '../../types/primitive.type';
import { useAppDispatch } from '../app/useAppStore';

/** Each action gives its own feedback, including on failure. */
interface PauseActions {
  pauseWithUndo: (
    supplementIds: readonly string[],
    dates: OpenDateRange,
    message: string,
  ) => void;
}

export function usePauseActions(): PauseActions {
  const dispatch = useAppDispatch();
  return {
    pauseWithUndo(supplementIds, dates, message) {
      dispatch(pauseSupplements(supplementIds, dates)).then(change => {
        const undoChange = (): unknown =>
          dispatch(undoPause(change)).catch(showChangeFailedToast);
        showToast({ message, action: { label: 'Undo', onPress: undoChange } });
      }, showChangeFailedToast);
    },
  };
}

import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import {
  pauseSupplements,
  undoPause,
  type PauseThunk,
} from '../../store/thunks/pauseThunks';
import type { OpenDateRange } from '../../types/primitive.type';
import { useAppDispatch } from '../app/useAppStore';

/** Each action shows `message` with Undo, or reports its failure. */
interface PauseActions {
  pauseWithUndo: (
    supplementIds: readonly string[],
    dates: OpenDateRange,
    message: string,
  ) => void;
  changeWithUndo: (thunk: PauseThunk, message: string) => void;
}

export function usePauseActions(): PauseActions {
  const dispatch = useAppDispatch();
  const changeWithUndo = (thunk: PauseThunk, message: string): void => {
    dispatch(thunk).then(change => {
      const undoChange = (): unknown =>
        dispatch(undoPause(change)).catch(showChangeFailedToast);
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    }, showChangeFailedToast);
  };
  return {
    changeWithUndo,
    pauseWithUndo: (supplementIds, dates, message) =>
      changeWithUndo(pauseSupplements(supplementIds, dates), message),
  };
}

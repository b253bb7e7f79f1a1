import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { SIZES, SPACING } from '../../constants/dimensions';
import {
  showToast,
  TOAST_TYPE,
  type ToastContent,
} from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveState } from '../../store/thunks/persistenceThunks';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach Undo.
  [TOAST_TYPE]: ({
    isVisible,
    props,
    hide,
  }: ToastConfigParams<ToastContent & { id: string }>) =>
    isVisible && <ToastCard key={props.id} {...props} onHide={hide} />,
};

/** Shows toasts above the tab bar, and reports each failed write. */
export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const writeFailureCount = useAppSelector(
    state => state.session.writeFailureCount,
  );

  useEffect(() => {
    if (writeFailureCount > 0) {
      showToast({
        kind: 'error',
        message: 'Couldn’t save your changes',
        action: { label: 'Retry', onPress: () => dispatch(saveState()) },
      });
    }
  }, [dispatch, writeFailureCount]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type={TOAST_TYPE}
      position="bottom"
      bottomOffset={bottom + SIZES.tabBar + SPACING.lg}
    />
  );
}

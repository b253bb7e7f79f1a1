import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { saveState } from '../../store/thunks/persistenceThunks';
import { LimitedFontScale } from '../Display/AppText';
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

/** Shows toasts clear of the controls at the bottom, and reports each failed write. */
export function ToastHost({
  controlsHeight = 2 * SIZES.button,
}: {
  /** Above the bottom inset. */
  controlsHeight?: number;
}): ReactElement {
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
    // The library fixes `bottomOffset` when a toast appears, but the screen can change under it.
    <View style={[styles.area, { bottom: bottom + controlsHeight }]}>
      <LimitedFontScale>
        <Toast
          config={TOAST_CONFIG}
          type={TOAST_TYPE}
          position="bottom"
          swipeable={false}
          bottomOffset={SPACING.lg}
        />
      </LimitedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});

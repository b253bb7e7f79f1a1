import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSheetTransition } from '../../hooks/appearance/useSheetTransition';
import { LimitedFontScale } from '../Display/AppText';
import { SheetPanel } from './SheetPanel';

export interface SheetProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** False while an operation runs that the user must wait for. */
  isDismissible?: boolean;
  /** Keeps the full height, so that the sheet does not jump as its content changes. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactElement;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while mounted. iOS cannot replace one modal with
 * another in the same frame, so a flow of several steps swaps `children`.
 */
export function Sheet({
  accessibilityLabel,
  isDismissible = true,
  isFullHeight = false,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const transition = useSheetTransition(onClose, isDismissible);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={transition.dismissSheet}
    >
      <GestureHandlerRootView>
        <SheetPanel
          transition={transition}
          height={isFullHeight ? '100%' : undefined}
          footer={footer && <LimitedFontScale>{footer}</LimitedFontScale>}
        >
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

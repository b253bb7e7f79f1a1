import { omit } from 'es-toolkit/object/omit';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../constants/dimensions';
import { ToastHost } from './ToastHost';

type HeightsById = Record<string, number>;

const SetFooterHeightsContext = createContext<Dispatch<
  SetStateAction<HeightsById>
> | null>(null);

/** Keeps toasts above a footer of `height`, which includes the bottom inset, while the caller is mounted. */
export function useToastClearance(height: number): void {
  const id = useId();
  const setFooterHeights = useContext(SetFooterHeightsContext);
  useEffect(() => {
    if (height === 0) {
      return undefined;
    }
    setFooterHeights?.(heights => ({ ...heights, [id]: height }));
    return () => setFooterHeights?.(heights => omit(heights, [id]));
  }, [setFooterHeights, id, height]);
}

/** Shows toasts above the tab bar and above every mounted footer, which can hold a warning. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeights, setFooterHeights] = useState<HeightsById>({});
  const controlsHeight = Math.max(
    SIZES.tabBar,
    ...Object.values(footerHeights).map(height => height - bottom),
  );
  return (
    <SetFooterHeightsContext value={setFooterHeights}>
      {children}
      <ToastHost controlsHeight={controlsHeight} />
    </SetFooterHeightsContext>
  );
}

import {
  createContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useFontScale } from '../appearance/useFontScale';
import { useIsAfterFirstFrame } from '../appearance/useIsAfterFirstFrame';

/** Leaves room above the message for its field and label. */
const SCROLL_MARGIN = 160;

/** The error messages that are on screen. Each adds and removes itself. */
export const ErrorViewsContext = createContext<Set<ViewInstance> | null>(null);

interface ErrorScrolling {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ViewInstance | null>;
  errorViews: Set<ViewInstance>;
}

function measureTop(
  view: ViewInstance,
  ancestor: ViewInstance,
): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

export function useScrollToFirstError(submitCount: number): ErrorScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [errorViews] = useState(() => new Set<ViewInstance>());

  const scrollMargin = SCROLL_MARGIN * useFontScale();
  // A screen can open with an error in a row that follows its first frame.
  const isAfterFirstFrame = useIsAfterFirstFrame();

  useEffect(() => {
    const content = contentRef.current;
    if (!isAfterFirstFrame || !content || errorViews.size === 0) {
      return;
    }
    void Promise.all(
      [...errorViews].map(view => measureTop(view, content)),
    ).then(tops =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - scrollMargin),
      }),
    );
  }, [submitCount, errorViews, isAfterFirstFrame, scrollMargin]);

  return { scrollViewRef, contentRef, errorViews };
}

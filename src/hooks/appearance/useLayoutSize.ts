import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  /** 0 until the first layout. */
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another one covers can report a size of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  };
  return { width, height, onLayout };
}

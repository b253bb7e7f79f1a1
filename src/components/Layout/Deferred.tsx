import type { PropsWithChildren, ReactNode } from 'react';
import { useIsAfterFirstFrame } from '../../hooks/appearance/useIsAfterFirstFrame';

/** Renders `children` after the first frame, so that the screen appears sooner. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useIsAfterFirstFrame() && children;
}

import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useAFrameLater } from '../../hooks/useAFrameLater';

interface Props {
  /** The least distance from the screen's top at which the children can start. */
  top: number;
  children: ReactNode;
}

/** What can't be in view when a screen opens follows the first frame, which then comes sooner. */
export function BelowTheFold({ top, children }: Props) {
  const mayBeInView = top < Dimensions.get('window').height;
  return useAFrameLater(true, mayBeInView) && children;
}

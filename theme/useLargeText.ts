import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.4;

/** Whether the phone's text size leaves room for few words on a line. */
export const useLargeText = () =>
  useWindowDimensions().fontScale >= LARGE_SCALE;

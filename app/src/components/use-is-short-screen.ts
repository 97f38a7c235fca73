import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on a small phone, and on a larger one when large text leaves as few lines. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

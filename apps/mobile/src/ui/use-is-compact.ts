import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Reports whether a narrow screen or large text leaves too little width for two columns of text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

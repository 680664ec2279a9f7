import { useWindowDimensions } from 'react-native';
import { useAdapters } from './useAdapters';

const MIN_REGULAR_WIDTH = 340;

/** True when a narrow screen or large text leaves no room for side-by-side controls. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return width / useAdapters().system.getFontScale() < MIN_REGULAR_WIDTH;
}

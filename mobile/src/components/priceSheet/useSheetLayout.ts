import { useWindowDimensions } from 'react-native';

const CELL_WIDTH = 64;
const MIN_REGULAR_WIDTH = 370;
const MIN_WIDTH_FOR_ONE_LINE = 310;

/** With large text the name moves above the cells. Widths are in points at the default text size. */
export function useSheetLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ONE_LINE;

  return {
    isStacked,
    isNarrow,
    hasThumbnails: isStacked || !isNarrow,
    cellStyle: isStacked ? { flex: 1 } : { width: CELL_WIDTH * fontScale },
  };
}

import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 100;
const MIN_SPACIOUS_COLUMN_WIDTH = 120;
const MIN_REGULAR_COLUMN_WIDTH = 150;

export interface TableLayout {
  /** Large text leaves no room for columns, so each row lists the cars one under another. */
  isStacked: boolean;
  isCompact: boolean;
  rowPadding: number;
  columnGap: number;
}

export function useTableLayout(carCount: number): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.min(width, sizes.maxContentWidth) / fontScale / carCount;
  const isStacked = columnWidth < MIN_COLUMN_WIDTH;
  const isCompact = !isStacked && columnWidth < MIN_REGULAR_COLUMN_WIDTH;
  const rowPadding = isCompact ? spacing.md : spacing.lg;
  const columnGap = columnWidth < MIN_SPACIOUS_COLUMN_WIDTH ? spacing.sm : rowPadding;
  return { isStacked, isCompact, rowPadding, columnGap };
}

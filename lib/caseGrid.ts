import { GUTTER } from '@/lib/layout';

export const GRID_GAP = 14;
/** Each cell has half the gap on every side, so the grid's own padding makes up the gutter. */
export const GRID_PADDING = GUTTER - GRID_GAP / 2;

const MIN_CELL_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
/** A wider window gets larger covers, not more of them. */
const MAX_COLUMN_COUNT = 4;

export function getColumnCount(windowWidth: number): number {
  const fittingCount = Math.floor((windowWidth - 2 * GRID_PADDING) / MIN_CELL_WIDTH);
  return Math.max(MIN_COLUMN_COUNT, Math.min(MAX_COLUMN_COUNT, fittingCount));
}

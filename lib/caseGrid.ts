import { GUTTER } from '@/lib/layout';

export const GRID_GAP = 14;
/** Each cell has half the gap on every side, so the grid's own padding makes up the gutter. */
export const GRID_PADDING = GUTTER - GRID_GAP / 2;

const MIN_CELL_WIDTH = 190;

export function getColumnCount(windowWidth: number): number {
  return Math.max(2, Math.floor((windowWidth - 2 * GRID_PADDING) / MIN_CELL_WIDTH));
}

import { spacing } from '@/constants/theme';

export const COLUMN_COUNT = 2;

/** Each cell pads itself by half the column gap, and the list by the rest of the screen margin. */
export const CELL_PADDING = spacing.md / 2;
export const LIST_PADDING = spacing.screen - CELL_PADDING;

import { TOUCH_TARGET } from '../../theme';
import { SLOT_MINUTES } from '../../utils/schedule';

export const MINUTE_HEIGHT = TOUCH_TARGET / SLOT_MINUTES;
export const GUTTER_WIDTH = 54;
export const MIN_COLUMN_WIDTH = 92;

/** Returns the absolute position of `range` in a column that displays `visibleRange`. */
export function getRangeStyle(range, visibleRange) {
  return {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (range.start - visibleRange.start) * MINUTE_HEIGHT,
    height: (range.end - range.start) * MINUTE_HEIGHT,
  };
}

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const PAGE_MARGIN = spacing.lg;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

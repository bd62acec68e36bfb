export { darkColors, lightColors, wheelColors } from './colors';
export { FONT_ASSETS } from './fonts';
export { getTabBarOptions } from './navigation';
export { radius } from './radius';
export { shadows } from './shadows';
export { CONTROL_HEIGHT, PAGE_MARGIN, spacing, TOUCH_TARGET } from './spacing';
export { fontFamily, LONG_AMOUNT_LENGTH, typography } from './typography';

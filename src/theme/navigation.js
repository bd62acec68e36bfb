import { spacing } from './spacing';
import { typography } from './typography';

const TAB_BAR_HEIGHT = 56;

/** Returns the `screenOptions` of a bottom tab navigator. */
export function getTabBarOptions(colors, insets) {
  return {
    headerShown: false,
    sceneStyle: { backgroundColor: colors.background },
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.mutedText,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.micro,
    tabBarBadgeStyle: {
      backgroundColor: colors.dangerFill,
      color: colors.onDanger,
      fontFamily: typography.micro.fontFamily,
      fontSize: typography.micro.fontSize,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: spacing.xxs,
      paddingBottom: insets.bottom,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      elevation: 0,
    },
  };
}
